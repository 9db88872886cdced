import type {RootState} from '../types';

export function selectIsInForeground(state: RootState): boolean {
  return state.app.isInForeground;
}
