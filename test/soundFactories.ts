import type {Mix} from '../src/domain/sounds/types';

export function buildMix(overrides: Partial<Mix> = {}): Mix {
  return {
    id: 'mix-1',
    name: 'Bedtime',
    layers: [
      {soundId: 'sea', volume: 0.8},
      {soundId: 'pink-noise', volume: 0.2},
    ],
    createdAt: '2027-01-10T19:00:00.000Z',
    updatedAt: '2027-01-10T19:00:00.000Z',
    ...overrides,
  };
}
