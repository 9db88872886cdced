import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ImageIcon from 'lucide-react-native/icons/image';
import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Achievement, Milestone} from '../../../../domain/milestones/types';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import {colors, sizes} from '../../../../theme';
import IconCircle from '../../../UI/IconCircle';
import ListRow from '../../../UI/ListRow';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {
  milestone: Milestone;
  achievement: Achievement | undefined;
  isLocked: boolean;
  onPress: () => void;
};

export default function MilestoneRow({
  milestone: {title, stageIndex, expectedMonth},
  achievement,
  isLocked,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hasPhoto = Boolean(achievement?.photoUri);
  const subtitle = achievement
    ? t('milestones.reached', {date: formatCalendarDate(achievement.achievedOn)})
    : t('milestones.expected', {expectedMonth});
  const labelParts = [
    t('milestones.stage', {stageIndex}),
    title,
    subtitle,
    hasPhoto && t('milestones.hasPhoto'),
    isLocked && t('milestones.locked'),
  ];

  const marker = achievement ? (
    <IconCircle icon={CheckIcon} isFilled size={styles.stageNumber.width} />
  ) : (
    <View style={styles.stageNumber}>
      <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {stageIndex}
      </Text>
    </View>
  );
  const icons = (
    <>
      {hasPhoto && <ImageIcon size={sizes.iconSmall} color={colors.textSecondary} />}
      {isLocked ? (
        <LockIcon size={sizes.iconSmall} color={colors.primary} />
      ) : (
        <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />
      )}
    </>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={marker}
      trailing={icons}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
