import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import chartArt from '../../../assets/svg/illustration-empty-chart.svg';
import EntryIcon from '../../../components/Features/Diary/EntryIcon';
import GrowthChart from '../../../components/Features/Growth/GrowthChart';
import LatestWeight from '../../../components/Features/Growth/LatestWeight';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import EmptyState from '../../../components/UI/EmptyState';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import Text from '../../../components/UI/Text';
import {routes} from '../../../constants/routes';
import {toCalendarDate} from '../../../domain/time/calendarDate';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useAppSelector} from '../../../hooks/useStore';
import {useUnitFormat} from '../../../hooks/useUnitFormat';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {formatCalendarDate} from '../../../i18n/formatTime';
import {selectWeightPoints} from '../../../redux/selectors/growthSelectors';

/** Older weights stay on the chart and in the diary. */
const MAX_ROW_COUNT = 30;

export default function GrowthScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const baby = useActiveBaby();
  const {formatWeight} = useUnitFormat();
  const points = useAppSelector(selectWeightPoints);
  const recentPoints = points.slice(-MAX_ROW_COUNT).reverse();

  return (
    <Screen
      header={<NavigationBar title={t('growth.title')} />}
      footer={
        <Button
          icon={PlusIcon}
          label={t('growth.add')}
          onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {type: 'weight'})}
        />
      }>
      {points.length === 0 ? (
        <EmptyState
          illustration={chartArt}
          title={t('growth.empty.title')}
          body={t('growth.empty.body', {name: getBabyTextOptions(baby).name})}
        />
      ) : (
        <>
          <LatestWeight latest={recentPoints[0]} previous={recentPoints[1]} />
          <GrowthChart baby={baby} points={points} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('growth.advice')}
          </Text>
          <ListCard>
            {recentPoints.map(({entry}) => (
              <ListRow
                key={entry.id}
                leading={<EntryIcon type="weight" size={32} />}
                title={formatCalendarDate(toCalendarDate(entry.startAt))}
                value={formatWeight(entry.kg)}
                onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: entry.id})}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
