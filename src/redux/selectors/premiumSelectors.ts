import type {RootState} from '../types';

export function selectIsPremium(state: RootState): boolean {
  return state.entitlement.premium;
}
