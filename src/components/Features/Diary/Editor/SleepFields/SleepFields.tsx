import {millisecondsInMinute} from 'date-fns/constants';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import PlayIcon from 'lucide-react-native/icons/play';
import SquareIcon from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverlongSleep} from '../../../../../domain/diary/runningSleep';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useNow} from '../../../../../hooks/useNow';
import {getDurationParts, getTimerParts} from '../../../../../i18n/formatDuration';
import Button from '../../../../UI/Button';
import RunningSleepDial from '../RunningSleepDial';
import SleepDial from '../SleepDial';
import StartTimeChips from '../StartTimeChips';
import TimeRangeFields from '../TimeRangeFields';

type Props = {editor: EntryEditorState};

export default function SleepFields({editor}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const startAt = useEntryField('startAt').value;
  const {value: endAt, onChange: setEndAt} = useEntryField('endAt');
  const hasTimer =
    endAt === null && !isOverlongSleep({...editor.initialDraft, startAt, endAt}, now);

  async function stopTimer(): Promise<void> {
    // This button replaces Start timer, so a press in the first second is a double tap.
    if (differenceInSeconds(new Date(), editor.entry?.updatedAt ?? startAt) !== 0) {
      setEndAt(new Date().toISOString());
      await editor.saveEntry();
    }
  }

  return (
    <>
      {endAt !== null && (
        <SleepDial
          label={t('diary.editor.sleptFor')}
          parts={getDurationParts((Date.parse(endAt) - Date.parse(startAt)) / millisecondsInMinute)}
        />
      )}
      {hasTimer && editor.entry && (
        <>
          <RunningSleepDial startAt={startAt} />
          <Button
            variant="secondary"
            icon={SquareIcon}
            isIconFilled
            label={t('diary.editor.stopTimer')}
            onPress={stopTimer}
          />
        </>
      )}
      {hasTimer && !editor.entry && (
        <>
          <SleepDial label={t('diary.editor.notStarted')} parts={getTimerParts(0)} />
          <Button
            variant="secondary"
            icon={PlayIcon}
            isIconFilled
            label={t('diary.editor.startTimer')}
            onPress={editor.startSleepTimer}
          />
        </>
      )}
      <TimeRangeFields endPlaceholder={hasTimer ? t('diary.timeline.stillAsleep') : undefined} />
      {hasTimer && <StartTimeChips />}
    </>
  );
}
