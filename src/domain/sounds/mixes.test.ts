import {buildMix} from '../../../test/factories';
import {createMixNameSchema, getPlayableLayers} from './mixes';
import {createLayer} from './mixing';

const nameSchema = createMixNameSchema([buildMix({name: 'Bedtime'})]);

test('trims a mix name', () => {
  expect(nameSchema.parse('  Car ride ')).toBe('Car ride');
});

test.each([
  ['   ', 'required'],
  ['z'.repeat(41), 'tooLong'],
  [' bedtime', 'duplicate'],
])('rejects the mix name "%s" as %s', (name, expectedError) => {
  expect(nameSchema.safeParse(name).error?.issues[0].message).toBe(expectedError);
});

test.each([
  ['an unknown sound', ['fan', 'rain'], ['rain']],
  ['a repeated sound', ['rain', 'sea', 'rain'], ['rain', 'sea']],
  [
    'a fifth layer',
    ['rain', 'sea', 'womb', 'forest', 'heartbeat'],
    ['rain', 'sea', 'womb', 'forest'],
  ],
])('skips %s in a restored mix', (_label, soundIds, expectedSoundIds) => {
  const layers = getPlayableLayers(buildMix({layers: soundIds.map(createLayer)}));

  expect(layers.map(layer => layer.soundId)).toEqual(expectedSoundIds);
});
