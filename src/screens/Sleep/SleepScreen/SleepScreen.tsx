import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import BabyChip from '../../../components/Features/Babies/BabyChip';
import AsleepPane from '../../../components/Features/Sleep/AsleepPane';
import AwakePane from '../../../components/Features/Sleep/AwakePane';
import GuidelineCard from '../../../components/Features/Sleep/GuidelineCard';
import OverlongSleepPrompt from '../../../components/Features/Sleep/OverlongSleepPrompt';
import ReminderCard from '../../../components/Features/Sleep/ReminderCard';
import SleepTodayCard from '../../../components/Features/Sleep/SleepTodayCard';
import WakeTimePrompt from '../../../components/Features/Sleep/WakeTimePrompt';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import SplitView from '../../../components/Layout/SplitView';
import {getSleepStatus} from '../../../domain/sleep/sleepStatus';
import {useDiarySnapshot} from '../../../hooks/useDiarySnapshot';
import {useLayout} from '../../../hooks/useLayout';
import {styles} from './styles';

/** Fractions of the window's height. On a phone they keep the main button above the tab bar. */
const DIAL_HEIGHT_FRACTIONS = {onePane: 0.4, twoPane: 0.52};
const PROMPT_HEIGHT_FRACTION = 0.56;

export default function SleepScreen(): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const {isTwoPane, screenMargin} = useLayout();
  const snapshot = useDiarySnapshot();
  const status = getSleepStatus(snapshot);
  const dialWidth = Math.min(
    (isTwoPane ? width / 2 : width) - 2 * screenMargin,
    height * DIAL_HEIGHT_FRACTIONS[isTwoPane ? 'twoPane' : 'onePane'],
  );

  function renderStatus(): ReactElement {
    switch (status.kind) {
      case 'awake':
        return <AwakePane snapshot={snapshot} wakeTime={status.wakeTime} dialWidth={dialWidth} />;
      case 'asleep':
        return <AsleepPane snapshot={snapshot} entry={status.entry} dialWidth={dialWidth} />;
      case 'needsEndTime':
        return <OverlongSleepPrompt entry={status.entry} />;
      case 'stale':
        return <WakeTimePrompt staleWakeTime={status.wakeTime} />;
      case 'unlogged':
        return <WakeTimePrompt />;
    }
  }

  const hasDial = status.kind === 'awake' || status.kind === 'asleep';
  const cards = (
    <>
      <GuidelineCard baby={snapshot.baby} now={snapshot.now} />
      <ReminderCard />
      <SleepTodayCard snapshot={snapshot} isAwake={status.kind === 'awake'} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('sleep.title')} trailing={<BabyChip />} />}
      isDimmed={status.kind === 'asleep'}
      isWide={isTwoPane}
      isScrollable={!isTwoPane}>
      {isTwoPane ? (
        <SplitView
          left={<ScrollView contentContainerStyle={styles.pane}>{renderStatus()}</ScrollView>}
          right={<ScrollView contentContainerStyle={styles.pane}>{cards}</ScrollView>}
          hasDivider={false}
        />
      ) : (
        <>
          <View style={[styles.status, !hasDial && {minHeight: height * PROMPT_HEIGHT_FRACTION}]}>
            {renderStatus()}
          </View>
          {cards}
        </>
      )}
    </Screen>
  );
}
