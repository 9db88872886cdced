import CheckIcon from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Plan} from '../../../../domain/premium/types';
import {formatPlanCaption} from '../../../../i18n/formatPlan';
import {colors} from '../../../../theme';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {plan: Plan; isSelected: boolean; isDisabled: boolean; onPress: () => void};

export default function PlanCard({plan, isSelected, isDisabled, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const hasTrial = plan.trialDayCount !== null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <CheckIcon size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
      <View style={styles.description}>
        <Text variant="title3">{t(`premium.plans.${plan.id}.name`)}</Text>
        <Text
          variant="bodySmall"
          weight={hasTrial ? 'semiBold' : 'regular'}
          color={hasTrial ? 'primary' : 'textSecondary'}>
          {formatPlanCaption(plan)}
        </Text>
      </View>
      <View style={styles.price}>
        <Text variant="title3" align="right">
          {plan.formattedPrice}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="right">
          {t(`premium.plans.${plan.id}.period`)}
        </Text>
      </View>
    </Touchable>
  );
}
