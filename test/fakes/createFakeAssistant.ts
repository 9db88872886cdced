import type {Assistant} from '../../src/services/assistant/types';

export function createFakeAssistant(): Assistant {
  return {};
}
