import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import emptyDiaryArt from '../../../../assets/svg/illustration-empty-diary.svg';
import {computeDaySummary} from '../../../../domain/diary/summaries';
import {listTimelineEntries} from '../../../../domain/diary/timeline';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useSelectedDate} from '../../../../hooks/diary/useSelectedDate';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectEntriesByMonth} from '../../../../redux/selectors/diarySelectors';
import FormScrollView from '../../../Layout/FormScrollView';
import EmptyState from '../../../UI/EmptyState';
import DaySummaryCard from '../DaySummaryCard';
import FutureEntryNotice from '../FutureEntryNotice';
import TimelineRow from '../TimelineRow';
import UnreadableMonthNotice from '../UnreadableMonthNotice';
import {styles} from './styles';

/** The totals and entries of the selected date. */
export default function DayTimeline(): ReactElement {
  const {t} = useTranslation();
  const {date, isToday, now} = useSelectedDate();
  const babyId = useActiveBaby().id;
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const day = computeDaySummary(entriesByMonth, babyId, date, now);
  const entries = listTimelineEntries(entriesByMonth, babyId, day, now);

  const header = (
    <View style={styles.header}>
      <UnreadableMonthNotice />
      <FutureEntryNotice />
      <DaySummaryCard day={day} now={now} />
    </View>
  );

  if (entries.length === 0) {
    return (
      <FormScrollView contentStyle={styles.emptyContent}>
        {header}
        <EmptyState
          illustration={emptyDiaryArt}
          title={t(isToday ? 'diary.day.emptyToday' : 'diary.day.emptyPast')}
          body={t(isToday ? 'diary.day.emptyTodayBody' : 'diary.day.emptyPastBody')}
        />
      </FormScrollView>
    );
  }
  return (
    <FlashList
      // A new key resets the scroll position.
      key={`${babyId}/${date}`}
      data={entries}
      keyExtractor={entry => entry.id}
      ListHeaderComponent={header}
      // New entries are inserted at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      renderItem={({item, index}) => (
        <TimelineRow
          entry={item}
          day={day}
          now={now}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
    />
  );
}
