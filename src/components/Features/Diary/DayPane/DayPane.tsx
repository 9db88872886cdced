import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useRunningTimers} from '../../../../hooks/diary/useRunningTimers';
import {useSelectedDate} from '../../../../hooks/diary/useSelectedDate';
import DateSwitcher from '../DateSwitcher';
import DayTimeline from '../DayTimeline';
import FeedTimerBanner from '../FeedTimerBanner';
import QuickLogBar from '../QuickLogBar';
import SleepTimerBanner from '../SleepTimerBanner';
import {styles} from './styles';

/** The active baby's day. It scrolls by itself, so its parent must have a bounded height. */
export default function DayPane(): ReactElement {
  const {date, isToday} = useSelectedDate();
  const {runningSleep, feedTimer} = useRunningTimers();
  return (
    <View style={styles.fill}>
      <DateSwitcher period="day" />
      <View style={styles.fill}>
        <DayTimeline />
      </View>
      <View style={styles.actions}>
        {runningSleep && <SleepTimerBanner sleep={runningSleep} />}
        {feedTimer && <FeedTimerBanner timer={feedTimer} />}
        <QuickLogBar date={isToday ? undefined : date} />
      </View>
    </View>
  );
}
