import {isAnyOf} from '@reduxjs/toolkit';
import {appLaunched, babyRemoved, persistedSlicesReplaced} from '../actions';
import {deleteOrphanedPhotos} from '../thunks/milestoneThunks';
import type {StartListening} from '../types';

export function startMilestoneListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appLaunched, babyRemoved, persistedSlicesReplaced),
    effect: (_action, {dispatch}) => dispatch(deleteOrphanedPhotos()),
  });
}
