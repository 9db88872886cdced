import {useNavigation} from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import MilestoneCard from '../../../components/Features/Milestones/MilestoneCard';
import MilestoneRow from '../../../components/Features/Milestones/MilestoneRow';
import MilestoneSummary from '../../../components/Features/Milestones/MilestoneSummary';
import NextMilestoneCard from '../../../components/Features/Milestones/NextMilestoneCard';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import Text from '../../../components/UI/Text';
import {routes} from '../../../constants/routes';
import {
  countCollapsedMilestones,
  findNextMilestones,
  MILESTONES,
} from '../../../domain/milestones/milestones';
import type {Milestone} from '../../../domain/milestones/types';
import {useActiveBaby} from '../../../hooks/babies/useActiveBaby';
import {useNow} from '../../../hooks/useNow';
import {usePremiumGate} from '../../../hooks/premium/usePremiumGate';
import {useAppSelector} from '../../../hooks/useStore';
import {getBabyTextOptions} from '../../../i18n/formatBaby';
import {
  selectAchievedMilestoneCount,
  selectAchievements,
} from '../../../redux/selectors/milestoneSelectors';
import {colors, sizes} from '../../../theme';

export default function MilestonesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked, requestAccess} = usePremiumGate();
  const baby = useActiveBaby();
  const achievements = useAppSelector(selectAchievements);
  const achievedCount = useAppSelector(selectAchievedMilestoneCount);
  const nextMilestones = findNextMilestones(achievements, baby, useNow());
  // Counted on mount, so that marking a stage never hides a row.
  const [collapsedCount, setCollapsedCount] = useState(countCollapsedMilestones(achievements));
  const textOptions = getBabyTextOptions(baby);

  // An achieved stage stays readable without Premium.
  function isMilestoneLocked({id, stageIndex}: Milestone): boolean {
    return !achievements[id] && isLocked({type: 'milestone', stageIndex});
  }

  function openMilestone({id, stageIndex}: Milestone): void {
    if (achievements[id] || requestAccess({type: 'milestone', stageIndex})) {
      navigation.navigate(routes.MILESTONE_EDITOR, {milestoneId: id});
    }
  }

  return (
    <Screen header={<NavigationBar title={t('milestones.title')} />}>
      <MilestoneSummary baby={baby} achievedCount={achievedCount} />
      {nextMilestones ? (
        <NextMilestoneCard
          {...nextMilestones}
          isLocked={isMilestoneLocked(nextMilestones.next)}
          onPress={() => openMilestone(nextMilestones.next)}
        />
      ) : (
        <MilestoneCard
          title={t('milestones.next.completeTitle')}
          body={t('milestones.next.completeBody', textOptions)}
        />
      )}
      <ListCard>
        {collapsedCount > 0 && (
          <ListRow
            title={t('milestones.showEarlier', {count: collapsedCount})}
            titleColor="textSecondary"
            trailing={<ChevronDownIcon size={sizes.iconSmall} color={colors.textSecondary} />}
            onPress={() => setCollapsedCount(0)}
          />
        )}
        {MILESTONES.slice(collapsedCount).map(milestone => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            achievement={achievements[milestone.id]}
            isLocked={isMilestoneLocked(milestone)}
            onPress={() => openMilestone(milestone)}
          />
        ))}
      </ListCard>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('milestones.advice', textOptions)}
      </Text>
    </Screen>
  );
}
