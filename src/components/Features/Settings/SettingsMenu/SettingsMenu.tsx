import {useNavigation} from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import BabyIcon from 'lucide-react-native/icons/baby';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import InfoIcon from 'lucide-react-native/icons/info';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {routes} from '../../../../constants/routes';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useDiaryExport} from '../../../../hooks/transfer/useDiaryExport';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import UnitsRow from '../UnitsRow';

export default function SettingsMenu(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const baby = useActiveBaby();
  const {isExporting, exportDiary} = useDiaryExport();

  const dataItems = [
    {
      icon: BabyIcon,
      title: t('babies.profile.title'),
      value: baby.name ?? undefined,
      onPress: () => navigate(routes.BABY_PROFILE, {babyId: baby.id}),
    },
    {
      icon: ClipboardListIcon,
      title: t('doctorSummary.title'),
      onPress: () => navigate(routes.DOCTOR_SUMMARY),
    },
    {
      icon: ShareIcon,
      title: t('settings.menu.export'),
      value: isExporting ? t('transfer.export.preparing') : t('settings.menu.exportFormat'),
      onPress: exportDiary,
    },
    {
      icon: ArchiveRestoreIcon,
      title: t('transfer.title'),
      onPress: () => navigate(routes.TRANSFER),
    },
  ];
  const appItems = [
    {
      icon: ShieldCheckIcon,
      title: t('settings.privacy.title'),
      onPress: () => navigate(routes.PRIVACY),
    },
    {icon: StethoscopeIcon, title: t('help.title'), onPress: () => navigate(routes.HELP)},
    {icon: InfoIcon, title: t('settings.menu.about'), onPress: () => navigate(routes.ABOUT)},
  ];

  return (
    <>
      <ListCard>
        {dataItems.map(item => (
          <ListRow key={item.title} {...item} />
        ))}
      </ListCard>
      <ListCard>
        <UnitsRow />
        {appItems.map(item => (
          <ListRow key={item.title} {...item} />
        ))}
      </ListCard>
    </>
  );
}
