import {useNavigation} from '@react-navigation/native';
import ChartSplineIcon from 'lucide-react-native/icons/chart-spline';
import FlagIcon from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import articlesArt from '../../../../assets/svg/article-cover-sleep.svg';
import assistantArt from '../../../../assets/svg/assistant-avatar.svg';
import {routes} from '../../../../constants/routes';
import {MILESTONES} from '../../../../domain/milestones/milestones';
import {usePremiumGate} from '../../../../hooks/premium/usePremiumGate';
import {useAppSelector} from '../../../../hooks/useStore';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import {selectChatMessages} from '../../../../redux/selectors/chatSelectors';
import {selectLatestWeight} from '../../../../redux/selectors/growthSelectors';
import {selectAchievedMilestoneCount} from '../../../../redux/selectors/milestoneSelectors';
import {colors, entryColors, sizes, spacing} from '../../../../theme';
import IconCircle from '../../../UI/IconCircle';
import Illustration from '../../../UI/Illustration';
import SegmentedProgressRing from '../../../UI/SegmentedProgressRing';
import FeatureTile from '../FeatureTile';
import {styles} from './styles';

const ART_SIZE = 48;

export default function FeatureTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked, requestAccess} = usePremiumGate();
  const {formatWeight} = useUnitFormat();
  const achievedCount = useAppSelector(selectAchievedMilestoneCount);
  const latestWeight = useAppSelector(selectLatestWeight);
  const hasChatHistory = useAppSelector(state => selectChatMessages(state).length > 0);
  const isAssistantLocked = isLocked({type: 'assistant'});

  function openAssistant(): void {
    // An earlier chat stays readable after Premium expires.
    if (hasChatHistory || requestAccess({type: 'assistant'})) {
      navigation.navigate(routes.ASSISTANT);
    }
  }

  return (
    <View style={styles.grid}>
      <FeatureTile
        title={t('settings.tiles.milestones')}
        caption={t('settings.tiles.milestoneCount', {achievedCount, totalCount: MILESTONES.length})}
        art={
          <SegmentedProgressRing
            segmentCount={MILESTONES.length}
            filledCount={achievedCount}
            size={ART_SIZE}>
            <FlagIcon size={sizes.iconSmall} color={colors.primary} />
          </SegmentedProgressRing>
        }
        onPress={() => navigation.navigate(routes.MILESTONES)}
      />
      <FeatureTile
        title={t('settings.tiles.articles')}
        caption={t('settings.tiles.articlesCaption')}
        art={<Illustration xml={articlesArt} size={ART_SIZE} />}
        onPress={() => navigation.navigate(routes.ARTICLES)}
      />
      <FeatureTile
        title={t('settings.tiles.assistant')}
        caption={isAssistantLocked ? t('common.premium') : t('settings.tiles.assistantCaption')}
        art={
          <View style={styles.avatar}>
            <Illustration xml={assistantArt} size={ART_SIZE - 2 * spacing.xs} />
          </View>
        }
        isLocked={isAssistantLocked}
        onPress={openAssistant}
      />
      <FeatureTile
        title={t('growth.title')}
        caption={latestWeight ? formatWeight(latestWeight.kg) : t('settings.tiles.growthEmpty')}
        art={
          <IconCircle icon={ChartSplineIcon} color={entryColors.weight} isFilled size={ART_SIZE} />
        }
        onPress={() => navigation.navigate(routes.GROWTH)}
      />
    </View>
  );
}
