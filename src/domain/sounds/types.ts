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

export const soundSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(['noise', 'nature', 'lullaby']),
  style: z.enum([
    'white-noise',
    'pink-noise',
    'brown-noise',
    'womb',
    'heartbeat',
    'rain',
    'sea',
    'forest',
    'music-box',
    'harp',
    'piano',
    'strings',
    'classical',
  ]),
  fileAsset: z.string(),
  premium: z.boolean(),
  /** An upper bound of the file's linear true peak. */
  peakAmplitude: z.number(),
});
export type Sound = z.infer<typeof soundSchema>;

/** The linear gain that a layer plays at, after headroom and the fade. */
export type LayerGain = {soundId: string; gain: number};

export type Playback = {
  layers: Layer[];
  /** `suspended` is a pause for a recording. Only `stopped` holds no native players. */
  status: 'stopped' | 'playing' | 'paused' | 'suspended';
  timerMinutes: number | null;
  /** The epoch time at which the fade reaches silence. It does not move during a pause. */
  deadlineMs: number | null;
};
