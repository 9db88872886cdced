import ClockIcon from 'lucide-react-native/icons/clock';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../UI/Notice';

const NOTICES = {
  unreachable: {tone: 'danger', icon: WifiOffIcon},
  pending: {tone: 'warning', icon: ClockIcon},
  purchaseFailed: {tone: 'danger', icon: TriangleAlertIcon},
  nothingToRestore: {tone: 'warning', icon: InfoIcon},
  restoreFailed: {tone: 'danger', icon: TriangleAlertIcon},
} as const;

type Props = {type: keyof typeof NOTICES};

export default function BillingNotice({type}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      {...NOTICES[type]}
      title={t(`premium.notices.${type}.title`)}
      body={t(`premium.notices.${type}.body`)}
    />
  );
}
