import {type GatedFeature, requiresPremium} from '../../domain/premium/limits';
import type {RootState} from '../types';

export function selectIsPremium(state: RootState): boolean {
  return state.entitlement.premium;
}

export function selectIsLocked(state: RootState, feature: GatedFeature): boolean {
  return !selectIsPremium(state) && requiresPremium(feature);
}
