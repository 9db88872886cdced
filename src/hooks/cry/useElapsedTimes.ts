import {useMemo} from 'react';
import {getElapsedTimes} from '../../domain/cry/ranking/getElapsedTimes';
import type {ElapsedTimes} from '../../domain/cry/ranking/types';
import {selectCareSnapshot} from '../../redux/selectors/crySelectors';
import {useNow} from '../useNow';
import {useAppSelector} from '../useStore';

/** The active baby's time since the last feed, waking and diaper. */
export function useElapsedTimes(): ElapsedTimes {
  const snapshot = useAppSelector(selectCareSnapshot);
  const now = useNow();
  return useMemo(() => getElapsedTimes({...snapshot, now}), [snapshot, now]);
}
