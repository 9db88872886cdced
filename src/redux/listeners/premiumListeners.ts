import type {StartListening} from '../types';

export function startPremiumListeners(_startListening: StartListening): void {}
