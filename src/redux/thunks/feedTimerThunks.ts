import {
  createFeedTimer,
  findLastBreastSide,
  getNextSide,
  isOverlongFeedTimer,
  OverlongFeedTimerError,
  setActiveSide,
  toFeedDraft,
} from '../../domain/diary/feedTimer';
import type {BreastSide, EntryDraft, FeedTimer} from '../../domain/diary/types';
import {selectEntriesByMonth, selectFeedTimer} from '../selectors/diarySelectors';
import {feedTimerRemoved, feedTimerSet} from '../slices/feedTimersSlice';
import type {AppThunk} from '../types';
import {createEntry, saveReversibleChange, type UndoableThunk} from './diaryThunks';
import {saveChange} from './storageThunks';

function assertNotOverlong(timer: FeedTimer): void {
  if (isOverlongFeedTimer(timer, new Date())) {
    throw new OverlongFeedTimerError(timer.babyId);
  }
}

/**
 * Starts a breast feed, by default on the side that was not used last. An existing timer continues
 * on `side` from the current time, or rejects with OverlongFeedTimerError.
 */
export function startFeedTimer(
  babyId: string,
  side?: BreastSide,
  startTime = new Date(),
): UndoableThunk {
  return saveReversibleChange(state => {
    const timer = selectFeedTimer(state, babyId);
    if (timer) {
      assertNotOverlong(timer);
      const resumedTimer = setActiveSide(timer, side ?? timer.lastSide ?? 'left', new Date());
      return {
        change: {actions: [feedTimerSet(resumedTimer)]},
        inverse: {actions: [feedTimerSet(timer)]},
      };
    }
    const firstSide = side ?? getNextSide(findLastBreastSide(selectEntriesByMonth(state), babyId));
    return {
      change: {actions: [feedTimerSet(createFeedTimer(babyId, firstSide, startTime))]},
      inverse: {actions: [feedTimerRemoved(babyId)]},
    };
  });
}

export function pauseFeedTimer(babyId: string): AppThunk {
  return saveChange(state => {
    const timer = selectFeedTimer(state, babyId);
    return timer ? {actions: [feedTimerSet(setActiveSide(timer, null, new Date()))]} : {};
  });
}

/**
 * Replaces the timer with an entry: `editedDraft`, or else a feed that ends now. The latter rejects
 * with OverlongFeedTimerError when the timer needs an end time.
 */
export function stopFeedTimer(babyId: string, editedDraft?: EntryDraft): UndoableThunk {
  return saveReversibleChange(state => {
    const timer = selectFeedTimer(state, babyId);
    if (!timer) {
      return null;
    }
    if (!editedDraft) {
      assertNotOverlong(timer);
    }
    const entry = createEntry(babyId, editedDraft ?? toFeedDraft(timer, new Date()));
    return {
      change: {added: [entry], actions: [feedTimerRemoved(babyId)]},
      inverse: {deletedIds: [entry.id], actions: [feedTimerSet(timer)]},
    };
  });
}

export function discardFeedTimer(babyId: string): AppThunk {
  return saveChange({actions: [feedTimerRemoved(babyId)]});
}
