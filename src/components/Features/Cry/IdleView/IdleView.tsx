import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveBaby} from '../../../../hooks/useActiveBaby';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {usePremiumGate} from '../../../../hooks/usePremiumGate';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import Screen from '../../../Layout/Screen';
import ScreenHeader from '../../../Layout/ScreenHeader';
import IconCaption from '../../../UI/IconCaption';
import BabyChip from '../../Babies/BabyChip';
import DisclaimerFooter from '../DisclaimerFooter';
import ElapsedTimeRow from '../ElapsedTimeRow';
import FreeCheckCounter from '../FreeCheckCounter';
import RecordButton from '../RecordButton';
import RecordLayout from '../RecordLayout';

type Props = {wasCancelled: boolean; onRecord: () => void};

const MAX_BUTTON_SIZE = 196;

export default function IdleView({wasCancelled, onRecord}: Props): ReactElement {
  const {t} = useTranslation();
  const {isPremium} = usePremiumGate();
  const {name, context} = getBabyTextOptions(useActiveBaby());
  useAnnouncement(wasCancelled ? t('cry.cancelled.title') : null);

  const footer = (
    <>
      {isPremium ? (
        <IconCaption icon={ShieldCheckIcon} text={t('cry.privacy')} />
      ) : (
        <FreeCheckCounter />
      )}
      <DisclaimerFooter />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('cry.title')} trailing={<BabyChip />} />}
      footer={footer}>
      <ElapsedTimeRow />
      <RecordLayout
        title={wasCancelled ? t('cry.cancelled.title') : t('cry.idle.title', {name})}
        body={wasCancelled ? t('cry.cancelled.body') : t('cry.idle.body', {context})}
        renderControl={size => (
          <RecordButton size={Math.min(MAX_BUTTON_SIZE, 0.75 * size)} onPress={onRecord} />
        )}
      />
    </Screen>
  );
}
