import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Plan} from '../../domain/premium/types';
import {entitlementReceived} from './entitlementSlice';

export type PlansState = {
  /** Null until the store has answered. */
  plans: Plan[] | null;
  isStoreUnreachable: boolean;
};

const initialState: PlansState = {plans: null, isStoreUnreachable: false};

const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    plansRequested: ({plans}) => ({plans, isStoreUnreachable: false}),
    plansReceived: (_state, action: PayloadAction<Plan[]>) => ({
      plans: action.payload,
      isStoreUnreachable: false,
    }),
    plansRequestFailed: () => ({plans: null, isStoreUnreachable: true}),
  },
  extraReducers: builder =>
    // Subscribing uses up the trial that the loaded plans advertise.
    builder.addCase(entitlementReceived, (state, action) =>
      action.payload.premium ? initialState : state,
    ),
});

export const {plansRequested, plansReceived, plansRequestFailed} = plansSlice.actions;
export default plansSlice.reducer;
