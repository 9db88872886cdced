import {audioAssets} from '../../assets/audio';
import {filterSounds, SOUNDS} from './catalogue';

test.each([
  ['all', 36],
  ['noise', 3],
  ['nature', 5],
  ['lullaby', 28],
] as const)('the %s filter lists %d sounds', (filter, expectedCount) => {
  expect(filterSounds(filter)).toHaveLength(expectedCount);
});

test('six sounds are free', () => {
  const freeTitles = SOUNDS.filter(sound => !sound.premium).map(sound => sound.title);

  expect(freeTitles).toEqual([
    'White noise',
    'Rain',
    'Heartbeat',
    'Sea',
    'Pink noise',
    'Twinkle, Twinkle, Little Star',
  ]);
});

test('the lullabies cover five styles', () => {
  const styles = new Set(filterSounds('lullaby').map(sound => sound.style));

  expect(styles).toEqual(new Set(['music-box', 'harp', 'piano', 'strings', 'classical']));
});

test.each(SOUNDS)('bundles $fileAsset for $id', ({id, fileAsset}) => {
  expect(audioAssets[id]).toEqual({testUri: expect.stringContaining(`/audio/${fileAsset}`)});
});
