import {z} from 'zod';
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
