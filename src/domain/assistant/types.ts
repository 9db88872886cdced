import {z} from 'zod';
import type {components} from '../../constants/apiSchema';
import {instantSchema} from '../time/types';

export const chatMessageSchema = z.object({
  id: z.string(),
  babyId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: instantSchema,
  status: z.enum(['sending', 'sent', 'failed']),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export type AssistantRequest = components['schemas']['AssistantRequest'];
export type AssistantReply = components['schemas']['AssistantReply'];

/** The part of a request that comes from the diary. */
export type DiaryContext = Omit<AssistantRequest, 'question'>;

export type AssistantErrorCode =
  'offline' | 'timeout' | 'throttled' | 'dailyCapReached' | 'refused' | 'unavailable';
