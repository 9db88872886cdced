import {useNavigation} from '@react-navigation/native';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import welcomeArt from '../../../assets/svg/illustration-welcome.svg';
import Screen from '../../../components/Layout/Screen';
import Button from '../../../components/UI/Button';
import IconCaption from '../../../components/UI/IconCaption';
import Illustration from '../../../components/UI/Illustration';
import Text from '../../../components/UI/Text';
import {routes} from '../../../constants/routes';
import {useContinueOnboarding} from '../../../hooks/useContinueOnboarding';
import {styles} from './styles';

export default function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const continueOnboarding = useContinueOnboarding();

  const footer = (
    <>
      <IconCaption icon={ShieldCheckIcon} text={t('onboarding.welcome.privacy')} />
      <Button
        label={t('onboarding.welcome.start')}
        onPress={continueOnboarding}
        style={styles.startButton}
      />
      <Button
        variant="text"
        label={t('onboarding.welcome.restore')}
        onPress={() => navigation.navigate(routes.RESTORE)}
      />
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Illustration xml={welcomeArt} style={styles.illustration} />
      <Text role="heading" variant="title1" align="center" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" align="center" style={styles.tagline}>
        {t('onboarding.welcome.tagline')}
      </Text>
    </Screen>
  );
}
