import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../../context/ServicesContext';
import {toCalendarDate} from '../../../../domain/time/calendarDate';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import type {BillingStatus} from '../../../../hooks/premium/useBillingRequest';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppSelector} from '../../../../hooks/useStore';
import {formatCalendarDate} from '../../../../i18n/formatTime';
import {colors} from '../../../../theme';
import Button from '../../../UI/Button';
import DetailRow from '../../../UI/DetailRow';
import ListCard from '../../../UI/ListCard';
import ListRow from '../../../UI/ListRow';
import BillingNotice from '../BillingNotice';

type Props = {status: BillingStatus; onClose: () => void};

/** The lower half of the paywall for a subscriber. */
export default function ActiveSubscription({status, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {billing} = useServices();
  const showToast = useShowToast();
  const {plan, expiresAt, inTrial} = useAppSelector(state => state.entitlement);
  const isJustUnlocked = status === 'purchased' || status === 'restored' || status === 'pending';
  useAnnouncement(isJustUnlocked ? t('premium.active.title') : null);

  function openSubscriptionSettings(): void {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({message: t('premium.active.manageError'), tone: 'danger'}));
  }

  return (
    <>
      {status === 'restoreFailed' && <BillingNotice type={status} />}
      <ListCard>
        <ListRow
          icon={CircleCheckIcon}
          iconColor={colors.success}
          title={t('premium.active.title')}
          subtitle={t('premium.active.thanks')}
        />
        {plan && (
          <DetailRow label={t('premium.active.plan')} value={t(`premium.plans.${plan}.name`)} />
        )}
        {expiresAt && (
          <DetailRow
            label={t(inTrial ? 'premium.active.trialEnds' : 'premium.active.periodEnds')}
            value={formatCalendarDate(toCalendarDate(expiresAt))}
          />
        )}
      </ListCard>
      {isJustUnlocked ? (
        <Button label={t('common.continue')} onPress={onClose} />
      ) : (
        <Button
          variant="secondary"
          label={t('premium.active.manage')}
          onPress={openSubscriptionSettings}
        />
      )}
    </>
  );
}
