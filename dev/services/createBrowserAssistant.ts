import type {Assistant} from '../../src/services/assistant/types';

export function createBrowserAssistant(): Assistant {
  return {};
}
