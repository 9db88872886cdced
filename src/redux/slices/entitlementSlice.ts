import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {FREE_ENTITLEMENT} from '../../domain/premium/entitlement';
import type {CachedEntitlement, Entitlement} from '../../domain/premium/types';

const initialState: CachedEntitlement = {...FREE_ENTITLEMENT, checkedAt: null};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** The store answered. */
    entitlementReceived: {
      prepare: (entitlement: Entitlement) => ({
        payload: {...entitlement, checkedAt: new Date().toISOString()},
      }),
      reducer: (_state, action: PayloadAction<CachedEntitlement>) => action.payload,
    },
    /** The store was unreachable after the offline deadline. */
    cachedEntitlementExpired: ({checkedAt}) => ({...FREE_ENTITLEMENT, checkedAt}),
  },
});

export const {entitlementReceived, cachedEntitlementExpired} = entitlementSlice.actions;
export default entitlementSlice.reducer;
