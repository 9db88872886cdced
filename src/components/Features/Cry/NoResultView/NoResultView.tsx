import HeadphonesIcon from 'lucide-react-native/icons/headphones';
import MicIcon from 'lucide-react-native/icons/mic';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import ToggleRightIcon from 'lucide-react-native/icons/toggle-right';
import VolumeXIcon from 'lucide-react-native/icons/volume-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import microphoneArt from '../../../../assets/svg/illustration-microphone-denied.svg';
import noCryArt from '../../../../assets/svg/illustration-no-cry.svg';
import {useServices} from '../../../../context/ServicesContext';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useLayout} from '../../../../hooks/useLayout';
import {usePremiumGate} from '../../../../hooks/premium/usePremiumGate';
import {colors} from '../../../../theme';
import Screen from '../../../Layout/Screen';
import ScreenHeader from '../../../Layout/ScreenHeader';
import Button from '../../../UI/Button';
import EmptyState from '../../../UI/EmptyState';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import BabyChip from '../../Babies/BabyChip';
import DisclaimerFooter from '../DisclaimerFooter';
import {styles} from './styles';

type Props = {status: 'noCry' | 'microphoneDenied' | 'failed'; onRecord: () => void};

const APPEARANCE = {
  noCry: {art: noCryArt, firstIcon: SmartphoneIcon, secondIcon: VolumeXIcon},
  microphoneDenied: {art: microphoneArt, firstIcon: ToggleRightIcon, secondIcon: MicIcon},
  failed: {art: microphoneArt, firstIcon: PhoneOffIcon, secondIcon: HeadphonesIcon},
};

// Wraps the title after its dash.
const NO_CRY_TITLE_WIDTH = 256;

/** Explains why a check gave no result and what to do next. */
export default function NoResultView({status, onRecord}: Props): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {isPremium} = usePremiumGate();
  const {fontScale} = useWindowDimensions();
  const {hasLargeText, isLandscapeTablet, isShortScreen} = useLayout();
  const isDisclaimerPinned = !hasLargeText && !isShortScreen;
  const {art, firstIcon, secondIcon} = APPEARANCE[status];
  const title = t(`cry.${status}.title`);
  const noCryBody = isPremium ? undefined : t('cry.noCry.freeCheckKept');
  useAnnouncement(title);

  const footer = (
    <>
      {status === 'microphoneDenied' ? (
        <Button
          icon={SettingsIcon}
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      ) : (
        <Button icon={MicIcon} label={t('cry.listenAgain')} onPress={onRecord} />
      )}
      {isDisclaimerPinned && <DisclaimerFooter />}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('cry.title')} trailing={<BabyChip />} />}
      footer={footer}
      isWide={isLandscapeTablet}
      contentStyle={isLandscapeTablet && styles.landscapeContent}>
      <EmptyState
        illustration={art}
        title={title}
        titleMaxWidth={status === 'noCry' ? NO_CRY_TITLE_WIDTH * fontScale : undefined}
        body={status === 'noCry' ? noCryBody : t(`cry.${status}.body`)}>
        <ListCard>
          <ListRow
            icon={firstIcon}
            iconColor={colors.primary}
            title={t(`cry.${status}.firstTip`)}
          />
          <ListRow
            icon={secondIcon}
            iconColor={colors.primary}
            title={t(`cry.${status}.secondTip`)}
          />
        </ListCard>
      </EmptyState>
      {!isDisclaimerPinned && <DisclaimerFooter />}
    </Screen>
  );
}
