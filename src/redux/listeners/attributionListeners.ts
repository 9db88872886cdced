import type {StartListening} from '../types';

export function startAttributionListeners(_startListening: StartListening): void {}
