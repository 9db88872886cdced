import {useRef, useState} from 'react';
import type {PlanId} from '../../domain/premium/types';
import {
  type PurchaseOutcome,
  purchasePlan,
  type RestoreOutcome,
  restorePurchases,
} from '../../redux/thunks/premiumThunks';
import type {AppThunk} from '../../redux/types';
import {useAppDispatch} from '../useStore';

export type BillingStatus = 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome | RestoreOutcome;

export type BillingRequest = {
  /** The running request, or the outcome of the last one. */
  status: BillingStatus;
  purchase: (planId: PlanId) => void;
  restore: () => void;
};

/** Runs one purchase or restore at a time, so a double tap opens one payment sheet. */
export function useBillingRequest(): BillingRequest {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<BillingStatus>('idle');
  const isRunningRef = useRef(false);

  async function runRequest(
    runningStatus: BillingStatus,
    request: AppThunk<Promise<BillingStatus>>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus(runningStatus);
    setStatus(await dispatch(request));
    isRunningRef.current = false;
  }

  return {
    status,
    purchase: planId => runRequest('purchasing', purchasePlan(planId)),
    restore: () => runRequest('restoring', restorePurchases()),
  };
}
