import {FREE_ENTITLEMENT, getOfflineDeadlineMs} from '../../domain/premium/entitlement';
import {IncompletePurchaseError} from '../../domain/premium/IncompletePurchaseError';
import type {PlanId} from '../../domain/premium/types';
import {cachedEntitlementExpired, entitlementReceived} from '../slices/entitlementSlice';
import {plansReceived, plansRequested, plansRequestFailed} from '../slices/plansSlice';
import type {AppThunk} from '../types';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'purchaseFailed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Asks the store. When it is unreachable, the cached entitlement holds until its offline deadline. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, {billing}) => {
    const entitlementBeforeQuery = getState().entitlement;
    try {
      const entitlement = await billing.getEntitlement();
      // Closing the purchase sheet starts a query, whose answer can predate the purchase.
      const isSuperseded =
        !entitlement.premium && getState().entitlement !== entitlementBeforeQuery;
      if (!isSuperseded) {
        dispatch(entitlementReceived(entitlement));
      }
    } catch {
      const {entitlement} = getState();
      if (entitlement.premium && Date.now() >= getOfflineDeadlineMs(entitlement)) {
        dispatch(cachedEntitlementExpired());
      }
    }
  };
}

export function loadPlans(): AppThunk {
  return async (dispatch, _getState, {billing}) => {
    dispatch(plansRequested());
    try {
      dispatch(plansReceived(await billing.getPlans()));
    } catch {
      dispatch(plansRequestFailed());
    }
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, {billing}) => {
    try {
      dispatch(entitlementReceived(await billing.purchase(planId)));
      return 'purchased';
    } catch (error) {
      return error instanceof IncompletePurchaseError ? error.reason : 'purchaseFailed';
    }
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, {billing}) => {
    try {
      const entitlement = await billing.restore();
      dispatch(entitlementReceived(entitlement ?? FREE_ENTITLEMENT));
      return entitlement ? 'restored' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  };
}
