import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanId} from '../../../../domain/premium/types';
import type {BillingStatus} from '../../../../hooks/premium/useBillingRequest';
import {usePlans} from '../../../../hooks/premium/usePlans';
import {useAppDispatch} from '../../../../hooks/useStore';
import {loadPlans, refreshEntitlement} from '../../../../redux/thunks/premiumThunks';
import Button from '../../../UI/Button';
import BillingNotice from '../BillingNotice';
import PlanPicker from '../PlanPicker';

type Props = {status: BillingStatus; onPurchase: (planId: PlanId) => void; onClose: () => void};

/** The lower half of the paywall for a free user. */
export default function PremiumOffer({status, onPurchase, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {plans, isStoreUnreachable} = usePlans();

  function retryConnection(): void {
    dispatch(loadPlans());
    // The user may be a subscriber whose cached entitlement expired offline.
    dispatch(refreshEntitlement());
  }

  if (status === 'pending') {
    return (
      <>
        <BillingNotice type="pending" />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  if (isStoreUnreachable) {
    return (
      <>
        <BillingNotice type={status === 'restoreFailed' ? status : 'unreachable'} />
        <Button label={t('common.retry')} icon={RotateCwIcon} onPress={retryConnection} />
      </>
    );
  }

  const hasNotice =
    status === 'purchaseFailed' || status === 'nothingToRestore' || status === 'restoreFailed';
  return (
    <>
      {hasNotice && <BillingNotice type={status} />}
      <PlanPicker plans={plans} status={status} onPurchase={onPurchase} />
    </>
  );
}
