import {differenceInHours} from 'date-fns/differenceInHours';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverlongFeedTimer, MAX_FEED_TIMER_HOURS} from '../../../../../domain/diary/feedTimer';
import type {Side} from '../../../../../domain/diary/types';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useNow} from '../../../../../hooks/useNow';
import FieldRow from '../../../../Layout/FieldRow';
import BreastfeedingTimer from '../BreastfeedingTimer';
import NumberField from '../NumberField';
import SideChips from '../SideChips';
import TimeRangeFields from '../TimeRangeFields';

type Props = {editor: EntryEditorState};

/** A feed in progress has a timer per side. A finished or earlier feed has a duration field per side. */
export default function BreastFields({editor: {feedTimer, isCurrent}}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const side = useEntryField('side');
  const leftMinutes = useEntryField('leftMinutes');
  const rightMinutes = useEntryField('rightMinutes');
  const startAt = useEntryField('startAt').value;
  const endAt = useEntryField('endAt').value;
  const isTiming = feedTimer !== null && !isOverlongFeedTimer(feedTimer, now);
  const canStartTimer =
    !feedTimer &&
    isCurrent &&
    endAt === null &&
    differenceInHours(now, startAt) < MAX_FEED_TIMER_HOURS;

  /** Correcting left to right, or the reverse, moves the duration to the new side. */
  function changeSide(newSide: Side): void {
    const sides = [side.value, newSide];
    if (sides.includes('left') && sides.includes('right')) {
      leftMinutes.onChange(rightMinutes.value);
      rightMinutes.onChange(leftMinutes.value);
    }
    side.onChange(newSide);
  }

  return (
    <>
      {!feedTimer && <SideChips value={side.value} onChange={changeSide} />}
      {(isTiming || canStartTimer) && <BreastfeedingTimer timer={feedTimer} />}
      {!feedTimer && !canStartTimer && (
        <FieldRow minCellWidth={156}>
          {side.value !== 'right' && (
            <NumberField name="leftMinutes" label={t('diary.editor.sideTime.left')} />
          )}
          {side.value !== 'left' && (
            <NumberField name="rightMinutes" label={t('diary.editor.sideTime.right')} />
          )}
        </FieldRow>
      )}
      <NumberField name="volume" label={t('diary.editor.amount')} hint={t('common.optional')} />
      <TimeRangeFields endPlaceholder={isTiming ? t('diary.editor.stillFeeding') : undefined} />
    </>
  );
}
