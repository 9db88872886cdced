import type {StartListening} from '../types';

export function startReminderListeners(_startListening: StartListening): void {}
