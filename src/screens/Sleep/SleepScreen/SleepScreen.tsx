import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import BabyChip from '../../../components/Features/Babies/BabyChip';
import GuidelineCard from '../../../components/Features/Sleep/GuidelineCard';
import ReminderCard from '../../../components/Features/Sleep/ReminderCard';
import SleepStatusPane from '../../../components/Features/Sleep/SleepStatusPane';
import SleepTodayCard from '../../../components/Features/Sleep/SleepTodayCard';
import Screen from '../../../components/Layout/Screen';
import ScreenHeader from '../../../components/Layout/ScreenHeader';
import SplitView from '../../../components/Layout/SplitView';
import {getSleepStatus} from '../../../domain/sleep/sleepStatus';
import {useDiarySnapshot} from '../../../hooks/diary/useDiarySnapshot';
import {useLayout} from '../../../hooks/useLayout';
import {styles} from './styles';

// Fractions of the window's height that keep the main button above the tab bar.
const DIAL_HEIGHT_FRACTIONS = {stacked: 0.4, sideBySide: 0.52};
const PROMPT_HEIGHT_FRACTION = 0.56;
/** The countdown's text needs this width inside the gauge. */
const MIN_DIAL_WIDTH = 304;

export default function SleepScreen(): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const {isTwoPane, isLandscapeTablet: isSideBySide, screenMargin} = useLayout();
  const snapshot = useDiarySnapshot();
  const status = getSleepStatus(snapshot);
  const hasDial = status.kind === 'awake' || status.kind === 'asleep';
  const dialWidth = Math.min(
    (isSideBySide ? width / 2 : width) - 2 * screenMargin,
    Math.max(
      height * DIAL_HEIGHT_FRACTIONS[isSideBySide ? 'sideBySide' : 'stacked'],
      MIN_DIAL_WIDTH,
    ),
  );

  const statusPane = (
    <View
      style={[
        styles.stack,
        isTwoPane && styles.tabletStatus,
        !hasDial && {minHeight: height * PROMPT_HEIGHT_FRACTION},
      ]}>
      <SleepStatusPane snapshot={snapshot} status={status} dialWidth={dialWidth} />
    </View>
  );
  const hasCardColumns = isTwoPane && !isSideBySide;
  const cardGroupStyle = [styles.stack, hasCardColumns && styles.column];
  const cards = (
    <View style={hasCardColumns ? styles.columns : styles.stack}>
      <View style={cardGroupStyle}>
        <GuidelineCard baby={snapshot.baby} now={snapshot.now} />
        <ReminderCard />
      </View>
      <View style={cardGroupStyle}>
        <SleepTodayCard snapshot={snapshot} isAwake={status.kind === 'awake'} />
      </View>
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('sleep.title')} trailing={<BabyChip />} />}
      isDimmed={status.kind === 'asleep'}
      isWide={isTwoPane}
      isScrollable={!isSideBySide}>
      {isSideBySide ? (
        <SplitView
          left={<ScrollView contentContainerStyle={styles.pane}>{statusPane}</ScrollView>}
          right={<ScrollView contentContainerStyle={styles.pane}>{cards}</ScrollView>}
          hasDivider={false}
        />
      ) : (
        <>
          {statusPane}
          {cards}
        </>
      )}
    </Screen>
  );
}
