import {createSlice} from '@reduxjs/toolkit';
import type {CachedEntitlement} from '../../domain/premium/types';

const initialState: CachedEntitlement = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  checkedAt: null,
};

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
});

export default entitlementSlice.reducer;
