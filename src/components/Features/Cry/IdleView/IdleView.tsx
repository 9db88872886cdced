import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useLayout} from '../../../../hooks/useLayout';
import {usePremiumGate} from '../../../../hooks/premium/usePremiumGate';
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

// The diameters that the button's label needs.
const MIN_BUTTON_SIZES = {regularText: 152, largeText: 196};
const BUTTON_SIZE_FRACTION = 0.56;

export default function IdleView({wasCancelled, onRecord}: Props): ReactElement {
  const {t} = useTranslation();
  const {isPremium} = usePremiumGate();
  const {isTwoPane, isLandscapeTablet, hasLargeText} = useLayout();
  const minButtonSize = MIN_BUTTON_SIZES[hasLargeText ? 'largeText' : 'regularText'];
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

  // With large text, the record button comes first so that it needs no scrolling.
  return (
    <Screen
      header={<ScreenHeader title={t('cry.title')} trailing={<BabyChip />} />}
      footer={!hasLargeText && footer}
      isWide={isLandscapeTablet}>
      {!isTwoPane && !hasLargeText && <ElapsedTimeRow />}
      <RecordLayout
        title={wasCancelled ? t('cry.cancelled.title') : t('cry.idle.title', {name})}
        body={wasCancelled ? t('cry.cancelled.body') : t('cry.idle.body', {context})}
        renderControl={size => (
          <RecordButton
            size={Math.max(minButtonSize, BUTTON_SIZE_FRACTION * size)}
            onPress={onRecord}
          />
        )}>
        {isTwoPane && <ElapsedTimeRow />}
      </RecordLayout>
      {!isTwoPane && hasLargeText && <ElapsedTimeRow />}
      {hasLargeText && footer}
    </Screen>
  );
}
