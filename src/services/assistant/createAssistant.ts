import type {Assistant} from './types';

export function createAssistant(): Assistant {
  return {};
}
