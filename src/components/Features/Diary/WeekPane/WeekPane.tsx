import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import emptyChartArt from '../../../../assets/svg/illustration-empty-chart.svg';
import {routes} from '../../../../constants/routes';
import {computeWeekSummary} from '../../../../domain/diary/summaries';
import {useDiaryQuery} from '../../../../hooks/diary/useDiaryQuery';
import {useLayout} from '../../../../hooks/useLayout';
import {useSelectedDate} from '../../../../hooks/diary/useSelectedDate';
import FormScrollView from '../../../Layout/FormScrollView';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';
import DateSwitcher from '../DateSwitcher';
import UnreadableMonthNotice from '../UnreadableMonthNotice';
import WeekCharts from '../WeekCharts';
import {styles} from './styles';

/** The 7 days that end on the selected date. Beside a DayPane, it omits what that pane shows. */
export default function WeekPane(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isTwoPane} = useLayout();
  const {date, isToday, now} = useSelectedDate();
  const week = useDiaryQuery((entriesByMonth, babyId) =>
    computeWeekSummary(entriesByMonth, babyId, date, now),
  );
  const isEmpty = Object.values(week.totals).every(total => total === 0);

  return (
    <View style={styles.pane}>
      <DateSwitcher period="week" />
      <FormScrollView contentStyle={styles.content}>
        {!isTwoPane && <UnreadableMonthNotice />}
        {isEmpty ? (
          <EmptyState
            illustration={emptyChartArt}
            title={t('diary.week.empty')}
            body={t('diary.week.emptyBody')}
          />
        ) : (
          <WeekCharts week={week} now={now} />
        )}
        {isEmpty && !isTwoPane && (
          <Button
            icon={PlusIcon}
            label={t('diary.add.open')}
            onPress={() => navigation.navigate(routes.ADD_ENTRY, isToday ? undefined : {date})}
          />
        )}
      </FormScrollView>
    </View>
  );
}
