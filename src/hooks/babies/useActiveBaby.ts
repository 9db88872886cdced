import type {BabyProfile} from '../../domain/babies/types';
import {selectActiveBaby} from '../../redux/selectors/babySelectors';
import {useAppSelector} from '../useStore';

export function useActiveBaby(): BabyProfile {
  return useAppSelector(selectActiveBaby);
}
