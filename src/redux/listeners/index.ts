import type {StartListening} from '../types';
import {startAttributionListeners} from './attributionListeners';
import {startDiaryListeners} from './diaryListeners';
import {startMilestoneListeners} from './milestoneListeners';
import {startPlaybackListeners} from './playbackListeners';
import {startPremiumListeners} from './premiumListeners';
import {startReminderListeners} from './reminderListeners';
import {startStorageListeners} from './storageListeners';

export function startListeners(startListening: StartListening): void {
  startAttributionListeners(startListening);
  startDiaryListeners(startListening);
  startMilestoneListeners(startListening);
  startPlaybackListeners(startListening);
  startPremiumListeners(startListening);
  startReminderListeners(startListening);
  startStorageListeners(startListening);
}
