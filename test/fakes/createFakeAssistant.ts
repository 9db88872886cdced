import {AssistantError} from '../../src/domain/assistant/errors';
import type {AssistantErrorCode, AssistantRequest} from '../../src/domain/assistant/types';
import type {Assistant} from '../../src/services/assistant/types';

type FakeAssistant = Assistant & {
  requests: AssistantRequest[];
  replyText: string;
  errorCode: AssistantErrorCode | null;
  delayMs: number;
};

export function createFakeAssistant(): FakeAssistant {
  const fake: FakeAssistant = {
    requests: [],
    replyText: 'Try an earlier bedtime.',
    errorCode: null,
    delayMs: 0,
    async askQuestion(request) {
      fake.requests.push(request);
      if (fake.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, fake.delayMs));
      }
      if (fake.errorCode) {
        throw new AssistantError(fake.errorCode);
      }
      return {text: fake.replyText};
    },
  };
  return fake;
}
