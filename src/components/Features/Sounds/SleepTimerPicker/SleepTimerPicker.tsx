import TimerIcon from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TIMER_OPTIONS_MINUTES} from '../../../../domain/sounds/sleepTimer';
import {useNow} from '../../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../../hooks/useStore';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {setSleepTimer} from '../../../../redux/thunks/playbackThunks';
import {colors, sizes} from '../../../../theme';
import Chip from '../../../UI/Chip';
import Text from '../../../UI/Text';
import {styles} from './styles';

export default function SleepTimerPicker(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const {formatTime} = useTimeFormat();
  const timerMinutes = useAppSelector(state => state.playback.timerMinutes);
  const deadlineMs = useAppSelector(state => state.playback.deadlineMs);

  function formatCaption(): string {
    if (deadlineMs !== null && deadlineMs > now.getTime()) {
      return t('sounds.timer.runningCaption', {time: formatTime(deadlineMs)});
    }
    return t(timerMinutes === null ? 'sounds.timer.offCaption' : 'sounds.timer.pendingCaption');
  }

  return (
    <>
      <View style={styles.header}>
        <TimerIcon size={sizes.icon} color={colors.primary} />
        <Text role="heading" variant="title3" style={styles.title}>
          {t('sounds.timer.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatCaption()}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('sounds.timer.title')} style={styles.options}>
        {TIMER_OPTIONS_MINUTES.map(minutes => (
          <Chip
            key={String(minutes)}
            label={minutes === null ? t('sounds.timer.off') : t('sounds.timer.minutes', {minutes})}
            isSelected={minutes === timerMinutes}
            onPress={() => dispatch(setSleepTimer(minutes))}
            style={styles.option}
          />
        ))}
      </View>
    </>
  );
}
