import {min} from 'date-fns/min';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  findLastBreastSide,
  getNextSide,
  getSideSeconds,
} from '../../../../../domain/diary/feedTimer';
import type {EntryForm} from '../../../../../domain/diary/form/entryForm';
import {BREAST_SIDES, type BreastSide, type FeedTimer} from '../../../../../domain/diary/types';
import {useActiveBaby} from '../../../../../hooks/babies/useActiveBaby';
import {useDiaryQuery} from '../../../../../hooks/diary/useDiaryQuery';
import {useDiaryTask} from '../../../../../hooks/diary/useDiaryTask';
import {useNow} from '../../../../../hooks/useNow';
import {useAppDispatch} from '../../../../../hooks/useStore';
import {getTimerParts} from '../../../../../i18n/formatDuration';
import {pauseFeedTimer, startFeedTimer} from '../../../../../redux/thunks/feedTimerThunks';
import FieldRow from '../../../../Layout/FieldRow';
import Card from '../../../../UI/Card';
import IconButton from '../../../../UI/IconButton';
import Quantity from '../../../../UI/Quantity';
import Text from '../../../../UI/Text';
import {styles} from './styles';

type Props = {
  /** Null until a side is started. */
  timer: FeedTimer | null;
};

export default function BreastfeedingTimer({timer}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const babyId = useActiveBaby().id;
  const {runSave} = useDiaryTask();
  const now = useNow(timer?.activeSide ? 'second' : 'minute');
  const start = useController<EntryForm, 'startAt'>({name: 'startAt'});
  const lastFeedSide = useDiaryQuery(findLastBreastSide);
  const seconds = timer ? getSideSeconds(timer, now) : {left: 0, right: 0};
  const highlightedSide = timer ? timer.activeSide : getNextSide(lastFeedSide);
  const lastSide = timer?.activeSide ? null : (timer?.lastSide ?? lastFeedSide);

  function toggleSide(side: BreastSide): Promise<unknown> {
    if (side === timer?.activeSide) {
      return dispatch(pauseFeedTimer(babyId));
    }
    const pickedStart = start.fieldState.isDirty ? min([start.field.value, new Date()]) : undefined;
    return dispatch(startFeedTimer(babyId, side, pickedStart));
  }

  function renderSide(side: BreastSide): ReactElement {
    const isActive = side === timer?.activeSide;
    const isHighlighted = side === highlightedSide;
    const sideName = t(`diary.sides.${side}`);
    return (
      <Card key={side} style={[styles.card, isActive && styles.activeCard]}>
        <View accessible style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {side === lastSide ? t('diary.editor.sideUsedLast', {side: sideName}) : sideName}
          </Text>
          <Quantity isTabular parts={getTimerParts(seconds[side])} />
        </View>
        <IconButton
          variant={isHighlighted ? 'primary' : 'secondary'}
          icon={isActive ? PauseIcon : PlayIcon}
          isIconFilled
          label={t(`diary.editor.${isActive ? 'pauseSide' : 'startSide'}.${side}`)}
          onPress={() => runSave(() => toggleSide(side))}
          style={isHighlighted && styles.highlightedButton}
        />
      </Card>
    );
  }

  return <FieldRow minCellWidth={168}>{BREAST_SIDES.map(renderSide)}</FieldRow>;
}
