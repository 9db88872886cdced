import {useNavigation} from '@react-navigation/native';
import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {toSleepInterval} from '../../../../domain/diary/sleepIntervals';
import {computeDaySummary} from '../../../../domain/diary/summaries';
import type {SleepEntry} from '../../../../domain/diary/types';
import {getMinutesBetween} from '../../../../domain/sleep/episodes';
import {listSleepsToday} from '../../../../domain/sleep/listSleepsToday';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import {toCalendarDate} from '../../../../domain/time/calendarDate';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {useWakeTimeLog} from '../../../../hooks/sleep/useWakeTimeLog';
import {formatDuration, getDurationParts} from '../../../../i18n/formatDuration';
import {colors, entryColors} from '../../../../theme';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import Quantity from '../../../UI/Quantity';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {snapshot: DiarySnapshot; isAwake: boolean};

/** Today's total beside the guide, and a way to correct what the countdown is measured from. */
export default function SleepTodayCard({snapshot, isAwake}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useTimeFormat();
  const {pickWakeTime} = useWakeTimeLog();
  const {baby, entriesByMonth, now} = snapshot;
  const day = computeDaySummary(entriesByMonth, baby.id, toCalendarDate(now), now);
  const sleeps = listSleepsToday(snapshot);

  function renderSleep(sleep: SleepEntry): ReactElement {
    const {startMs, endMs, isNight} = toSleepInterval(sleep, now);
    return (
      <ListRow
        key={sleep.id}
        icon={isNight ? MoonIcon : CloudSunIcon}
        iconColor={entryColors.sleep}
        title={t(isNight ? 'sleep.today.nightSleep' : 'sleep.today.nap')}
        subtitle={
          sleep.endAt
            ? `${formatTime(startMs)}–${formatTime(endMs)}`
            : t('sleep.today.since', {time: formatTime(startMs)})
        }
        // Only the part after midnight, as in the total and the diary.
        value={formatDuration(getMinutesBetween(Math.max(startMs, day.startMs), endMs))}
        onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: sleep.id})}
      />
    );
  }

  return (
    <ListCard>
      <View style={styles.header}>
        <Text role="heading" variant="title3">
          {t('sleep.today.title')}
        </Text>
        {sleeps.length > 0 ? (
          <Quantity parts={getDurationParts(day.sleepMinutes)} />
        ) : (
          <Text variant="bodySmall" color="textSecondary">
            {t('sleep.today.empty')}
          </Text>
        )}
      </View>
      {sleeps.map(renderSleep)}
      {isAwake && (
        <ListRow
          icon={SunIcon}
          iconColor={colors.primary}
          title={t('sleep.today.changeWakeTime')}
          onPress={pickWakeTime}
        />
      )}
    </ListCard>
  );
}
