import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NextMilestones} from '../../../../domain/milestones/milestones';
import Button from '../../../UI/Button';
import Text from '../../../UI/Text';
import MilestoneCard from '../MilestoneCard';

type Props = NextMilestones & {isLocked: boolean; onPress: () => void};

export default function NextMilestoneCard({
  next,
  following,
  isUpcoming,
  isLocked,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <MilestoneCard
      overline={
        isUpcoming
          ? t('milestones.next.upcoming', {expectedMonth: next.expectedMonth})
          : t('milestones.next.unmarked')
      }
      title={next.title}
      body={isLocked ? t('milestones.next.lockedHint') : next.activity}>
      {following.length > 0 && (
        <View>
          {following.map(({id, expectedMonth, title}) => (
            <Text key={id} variant="bodySmall" color="textSecondary">
              {t('milestones.next.following', {expectedMonth, title: title.toLowerCase()})}
            </Text>
          ))}
        </View>
      )}
      <Button
        isCompact
        icon={isLocked ? LockIcon : undefined}
        label={t(isLocked ? 'milestones.unlock' : 'milestones.mark')}
        onPress={onPress}
      />
    </MilestoneCard>
  );
}
