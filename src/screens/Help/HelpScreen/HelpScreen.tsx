import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import MoonIcon from 'lucide-react-native/icons/moon';
import PhoneIcon from 'lucide-react-native/icons/phone';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import HelpSection from '../../../components/Features/Help/HelpSection';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import Text from '../../../components/UI/Text';

const SECTIONS = [
  {key: 'emergency', icon: PhoneIcon, color: 'danger'},
  {key: 'doctor', icon: StethoscopeIcon, color: 'warning'},
  {key: 'temperature', icon: ThermometerIcon, color: 'warning'},
  {key: 'overwhelmed', icon: HeartHandshakeIcon, color: 'primary'},
  {key: 'safeSleep', icon: MoonIcon, color: 'success'},
] as const;

export default function HelpScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('help.title')} />}>
      <Text color="textSecondary" align="center">
        {t('help.introduction')}
      </Text>
      {SECTIONS.map(({key, icon, color}) => (
        <HelpSection
          key={key}
          title={t(`help.${key}.title`)}
          items={t(`help.${key}.items`, {returnObjects: true})}
          icon={icon}
          color={color}
          isEmphasized={key === 'emergency'}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('help.sources')}
      </Text>
    </Screen>
  );
}
