import type {AssistantReply, AssistantRequest} from '../../domain/assistant/types';

export interface Assistant {
  /** Makes one attempt of at most 20 s. Rejects with an `AssistantError`. */
  askQuestion(request: AssistantRequest): Promise<AssistantReply>;
}
