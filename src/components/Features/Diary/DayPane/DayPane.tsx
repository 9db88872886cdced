import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useActiveBaby} from '../../../../hooks/useActiveBaby';
import {useSelectedDate} from '../../../../hooks/useSelectedDate';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectFeedTimer, selectRunningSleep} from '../../../../redux/selectors/diarySelectors';
import DateSwitcher from '../DateSwitcher';
import DayTimeline from '../DayTimeline';
import FeedTimerBanner from '../FeedTimerBanner';
import QuickLogBar from '../QuickLogBar';
import SleepTimerBanner from '../SleepTimerBanner';
import {styles} from './styles';

/** The active baby's day. It scrolls by itself, so its parent must have a bounded height. */
export default function DayPane(): ReactElement {
  const {date} = useSelectedDate();
  const babyId = useActiveBaby().id;
  const runningSleep = useAppSelector(state => selectRunningSleep(state, babyId));
  const feedTimer = useAppSelector(state => selectFeedTimer(state, babyId));
  return (
    <View style={styles.fill}>
      <DateSwitcher period="day" />
      <View style={styles.fill}>
        <DayTimeline />
      </View>
      <View style={styles.actions}>
        {runningSleep && <SleepTimerBanner sleep={runningSleep} />}
        {feedTimer && <FeedTimerBanner timer={feedTimer} />}
        <QuickLogBar date={date} />
      </View>
    </View>
  );
}
