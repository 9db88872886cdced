import {z} from 'zod';
import {instantSchema} from '../time/types';

const layerSchema = z.object({soundId: z.string(), volume: z.number().min(0).max(1)});
export type Layer = z.infer<typeof layerSchema>;

export const mixSchema = z.object({
  id: z.string(),
  name: z.string(),
  layers: z.array(layerSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Mix = z.infer<typeof mixSchema>;
