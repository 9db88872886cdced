import {z} from 'zod';
import type {AssistantReply, AssistantRequest} from '../../domain/assistant/types';
import {apiClient} from '../api/apiClient';

// The reply is persisted, so a 200 response from a misconfigured proxy must not pass as one.
const replySchema = z.object({text: z.string().min(1)}) satisfies z.ZodType<AssistantReply>;

export async function postQuestion(request: AssistantRequest): Promise<AssistantReply> {
  const response = await apiClient.post('/assistant', request);
  return replySchema.parse(response.data);
}
