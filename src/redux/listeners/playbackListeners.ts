import type {StartListening} from '../types';

export function startPlaybackListeners(_startListening: StartListening): void {}
