import {millisecondsInMinute} from 'date-fns/constants';
import {appStatusChanged} from '../actions';
import {dateSelected} from '../slices/diarySlice';
import type {StartListening} from '../types';

/** After this long in the background, the diary returns from a past date to today. */
const SELECTED_DATE_TIMEOUT_MS = 15 * millisecondsInMinute;

export function startDiaryListeners(startListening: StartListening): void {
  startListening({
    predicate: action => appStatusChanged.match(action) && action.payload === 'background',
    effect: async (_action, {condition, dispatch}) => {
      const backgroundStartMs = Date.now();
      await condition(action => appStatusChanged.match(action) && action.payload === 'active');
      if (Date.now() - backgroundStartMs >= SELECTED_DATE_TIMEOUT_MS) {
        dispatch(dateSelected(null));
      }
    },
  });
}
