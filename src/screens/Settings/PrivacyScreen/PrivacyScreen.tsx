import BellIcon from 'lucide-react-native/icons/bell';
import MicIcon from 'lucide-react-native/icons/mic';
import NotebookTextIcon from 'lucide-react-native/icons/notebook-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConsentCard from '../../../components/Features/Settings/ConsentCard';
import NavigationBar from '../../../components/Layout/NavigationBar';
import Screen from '../../../components/Layout/Screen';
import IconCircle from '../../../components/UI/IconCircle';
import ListCard from '../../../components/UI/ListCard';
import ListRow from '../../../components/UI/ListRow';
import SectionTitle from '../../../components/UI/SectionTitle';
import {useServices} from '../../../context/ServicesContext';
import {usePermissionStatuses} from '../../../hooks/usePermissionStatuses';
import {colors} from '../../../theme';

const LOCAL_DATA = [
  {name: 'recordings', icon: MicIcon},
  {name: 'diary', icon: NotebookTextIcon},
] as const;
const PERMISSIONS = [
  {name: 'microphone', icon: MicIcon},
  {name: 'notifications', icon: BellIcon},
] as const;

export default function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const statuses = usePermissionStatuses();

  function formatStatus(isGranted: boolean | undefined): string | undefined {
    return isGranted === undefined
      ? undefined
      : t(isGranted ? 'settings.privacy.allowed' : 'settings.privacy.notAllowed');
  }

  return (
    <Screen header={<NavigationBar title={t('settings.privacy.title')} />}>
      <SectionTitle title={t('settings.privacy.localSection')} />
      <ListCard>
        {LOCAL_DATA.map(({name, icon}) => (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} color={colors.success} />}
            title={t(`settings.privacy.${name}`)}
            subtitle={t(`settings.privacy.${name}Body`)}
          />
        ))}
      </ListCard>
      <SectionTitle title={t('settings.privacy.choiceSection')} />
      <ConsentCard />
      <SectionTitle title={t('settings.privacy.permissionSection')} />
      <ListCard>
        {PERMISSIONS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}`)}
            value={formatStatus(statuses[name])}
            onPress={permissions.openSettings}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
