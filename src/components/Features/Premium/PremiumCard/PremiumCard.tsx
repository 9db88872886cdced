import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import premiumArt from '../../../../assets/svg/illustration-asleep.svg';
import {routes} from '../../../../constants/routes';
import {usePlans} from '../../../../hooks/premium/usePlans';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectIsPremium} from '../../../../redux/selectors/premiumSelectors';
import {colors} from '../../../../theme';
import Card from '../../../UI/Card';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

/** Opens the paywall from the More tab. */
export default function PremiumCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const trialDayCount = usePlans().plans?.find(plan => plan.trialDayCount)?.trialDayCount;
  const offerLabel = trialDayCount
    ? t('premium.card.tryFree', {duration: t('premium.days', {count: trialDayCount})})
    : t('premium.card.seePlans');

  return (
    <Touchable onPress={() => navigation.navigate(routes.PAYWALL)}>
      <Card variant="highlight" style={styles.card}>
        <View style={styles.text}>
          <Text variant="title3">{t('premium.title')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(isPremium ? 'premium.active.title' : 'premium.card.summary')}
          </Text>
          <View style={styles.action}>
            <Text variant="label" color="primary" style={styles.actionLabel}>
              {isPremium ? t('premium.card.seeSubscription') : offerLabel}
            </Text>
            <ChevronRightIcon size={16} color={colors.primary} />
          </View>
        </View>
        <Illustration xml={premiumArt} style={styles.illustration} />
      </Card>
    </Touchable>
  );
}
