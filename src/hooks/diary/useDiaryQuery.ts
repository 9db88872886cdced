import {useMemo} from 'react';
import type {EntriesByMonth} from '../../domain/diary/types';
import {selectEntriesByMonth} from '../../redux/selectors/diarySelectors';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useAppSelector} from '../useStore';

export type DiaryQuery<Result> = (entriesByMonth: EntriesByMonth, babyId: string) => Result;

/** Runs `query` on the active baby's diary. The result is memoized while `query` keeps its identity. */
export function useDiaryQuery<Result>(query: DiaryQuery<Result>): Result {
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const babyId = useActiveBaby().id;
  return useMemo(() => query(entriesByMonth, babyId), [query, entriesByMonth, babyId]);
}
