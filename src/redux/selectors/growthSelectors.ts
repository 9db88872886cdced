import {createSelector} from '@reduxjs/toolkit';
import {findLatestEntry} from '../../domain/diary/entryQueries';
import {listWeightPoints} from '../../domain/growth/weightHistory';
import {selectActiveBaby} from './babySelectors';
import {selectEntriesByMonth} from './diarySelectors';

export const selectWeightPoints = createSelector(
  [selectEntriesByMonth, selectActiveBaby],
  listWeightPoints,
);

export const selectLatestWeight = createSelector(
  [selectEntriesByMonth, selectActiveBaby],
  (entriesByMonth, baby) => findLatestEntry(entriesByMonth, baby.id, 'weight'),
);
