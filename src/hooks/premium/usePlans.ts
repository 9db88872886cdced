import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {selectIsPremium} from '../../redux/selectors/premiumSelectors';
import type {PlansState} from '../../redux/slices/plansSlice';
import {loadPlans} from '../../redux/thunks/premiumThunks';
import {useAppDispatch, useAppSelector} from '../useStore';

/** The store's plans for a free user. Prices and trial eligibility reload when the screen is shown. */
export function usePlans(): PlansState {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);

  useFocusEffect(
    useCallback(() => {
      if (!isPremium) {
        dispatch(loadPlans());
      }
    }, [dispatch, isPremium]),
  );

  return useAppSelector(state => state.plans);
}
