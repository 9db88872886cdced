import {useNavigation} from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import premiumArt from '../../../assets/svg/illustration-premium.svg';
import HelpLink from '../../../components/Features/Help/HelpLink';
import ActiveSubscription from '../../../components/Features/Premium/ActiveSubscription';
import BenefitList from '../../../components/Features/Premium/BenefitList';
import PremiumOffer from '../../../components/Features/Premium/PremiumOffer';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import IconButton from '../../../components/UI/IconButton';
import Illustration from '../../../components/UI/Illustration';
import Text from '../../../components/UI/Text';
import {routes} from '../../../constants/routes';
import {FREE_CRY_CHECKS_PER_DAY} from '../../../domain/premium/limits';
import {toCalendarDate} from '../../../domain/time/calendarDate';
import {useBillingRequest} from '../../../hooks/premium/useBillingRequest';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useNow} from '../../../hooks/useNow';
import {usePremiumGate} from '../../../hooks/premium/usePremiumGate';
import {useAppSelector} from '../../../hooks/useStore';
import {selectCryUsage} from '../../../redux/selectors/crySelectors';
import {styles} from './styles';

export default function PaywallScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const {status, purchase, restore} = useBillingRequest();
  const {isPremium, isLocked} = usePremiumGate();
  const usage = useAppSelector(selectCryUsage);
  const today = toCalendarDate(useNow());

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.hero}>
        <Illustration xml={premiumArt} style={styles.illustration} />
        <IconButton
          icon={XIcon}
          label={t('common.close')}
          onPress={closeScreen}
          style={styles.closeButton}
        />
      </View>
      <View>
        <Text role="heading" variant="title1" align="center">
          {t('premium.title')}
        </Text>
        {isLocked({type: 'cryCheck', usage, today}) && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('premium.cryLimit', {count: FREE_CRY_CHECKS_PER_DAY})}
          </Text>
        )}
      </View>
      <BenefitList />
      <View style={styles.help}>
        <Text variant="bodySmall" color="textSecondary">
          {t('premium.worried')}
        </Text>
        <HelpLink align="center" />
      </View>
      <View style={styles.spacer} />

      {isPremium ? (
        <ActiveSubscription status={status} onClose={closeScreen} />
      ) : (
        <PremiumOffer status={status} onPurchase={purchase} onClose={closeScreen} />
      )}

      <View style={styles.links}>
        <Button
          variant="text"
          label={t(status === 'restoring' ? 'premium.restoring' : 'premium.restore')}
          isLoading={status === 'restoring'}
          isDisabled={status === 'purchasing'}
          onPress={restore}
        />
        <Button
          variant="text"
          label={t('premium.terms')}
          onPress={() => navigation.navigate(routes.DOCUMENT, {documentId: 'terms'})}
        />
        <Button
          variant="text"
          label={t('premium.privacy')}
          onPress={() => navigation.navigate(routes.DOCUMENT, {documentId: 'privacyPolicy'})}
        />
      </View>
    </Screen>
  );
}
