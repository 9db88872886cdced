import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import BabyChip from '../../../components/Features/Babies/BabyChip';
import DayPane from '../../../components/Features/Diary/DayPane';
import WeekPane from '../../../components/Features/Diary/WeekPane';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import SplitView from '../../../components/Layout/SplitView';
import SegmentedControl from '../../../components/UI/SegmentedControl';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {selectHasSeveralBabies} from '../../../redux/selectors/babySelectors';
import {styles} from './styles';

const VIEWS = ['day', 'week'] as const;

export default function DiaryScreen(): ReactElement {
  const {t} = useTranslation();
  const {isTwoPane} = useLayout();
  const hasSeveralBabies = useAppSelector(selectHasSeveralBabies);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');

  const viewControl = (
    <SegmentedControl
      label={t('diary.view.label')}
      options={VIEWS.map(value => ({value, label: t(`diary.view.${value}`)}))}
      value={view}
      isCompact={!hasSeveralBabies}
      onChange={setView}
    />
  );
  const header = (
    <ScreenHeader
      title={t('app.tabs.Diary')}
      trailing={isTwoPane || hasSeveralBabies ? <BabyChip /> : viewControl}
    />
  );

  return (
    <Screen header={header} isScrollable={false} isWide={isTwoPane} contentStyle={styles.content}>
      {isTwoPane ? (
        <SplitView left={<DayPane />} right={<WeekPane />} leftFraction={0.46} />
      ) : (
        <>
          {hasSeveralBabies && viewControl}
          {view === 'day' ? <DayPane /> : <WeekPane />}
        </>
      )}
    </Screen>
  );
}
