import {groups, range, shuffler} from 'd3-array';
import {createRandom, drawItem, drawUniform} from '../../../dev/audio/createRandom';
import {
  addReverberation,
  applyBandPass,
  applyGain,
  changeSpeed,
  compressDynamics,
  mixAtSnr,
  normalizeLevel,
} from './audioEffects';
import {cropOrLoopSamples, CRY_CATEGORY, type LabelledClip} from './loadClips';

export type StressCondition = {
  name: string;
  clips: LabelledClip[];
  applyEffect: (samples: Float32Array) => Float32Array;
};

const NEGATIVES_PER_CATEGORY = 12;
const TELEVISION_CLIP_COUNT = 200;
export const SPEECH_CATEGORIES = ['adult_speech', 'child_speech', 'conversation'];
export const TELEVISION_CONDITION = 'television alone';

export function filterByCategory<Item extends {category: string}>(
  items: Item[],
  categories: string[],
): Item[] {
  return items.filter(item => categories.includes(item.category));
}

/** Harder versions of the validation clips. The first eight degrade both classes alike. */
export function createStressConditions(
  validationClips: LabelledClip[],
  appSoundClips: LabelledClip[],
  seed: number,
): StressCondition[] {
  const random = createRandom(seed);
  const speech = filterByCategory(validationClips, SPEECH_CATEGORIES);
  const music = filterByCategory(validationClips, ['music_vocal', 'music_instrumental']);
  const noise = filterByCategory(validationClips, ['ambient', 'machine']);
  const laughter = filterByCategory(validationClips, ['adult_laughter']);
  const childSpeech = shuffler(random)(filterByCategory(validationClips, ['child_speech']));
  const clips = groups(validationClips, clip => clip.category).flatMap(([category, members]) =>
    category === CRY_CATEGORY
      ? members
      : shuffler(random)(members).slice(0, NEGATIVES_PER_CATEGORY),
  );

  const drawSamples = (pool: LabelledClip[]): Float32Array => drawItem(random, pool).samples;
  const addBackground = (samples: Float32Array, background: Float32Array): Float32Array =>
    mixAtSnr(samples, background, drawUniform(random, 0, 10));
  const simulateTelevision = (voice: Float32Array): Float32Array => {
    const programme = mixAtSnr(voice, drawSamples(music), drawUniform(random, 0, 15));
    return addReverberation(applyBandPass(compressDynamics(programme), 200, 6000), random);
  };

  const raisePitch = (samples: Float32Array): Float32Array =>
    cropOrLoopSamples(changeSpeed(samples, drawUniform(random, 1.2, 1.7)));

  const effects: Record<string, StressCondition['applyEffect']> = {
    'speech at 0-10 dB': samples => addBackground(samples, drawSamples(speech)),
    'television at 0-10 dB': samples =>
      addBackground(samples, simulateTelevision(drawSamples(speech))),
    'app sounds at 0-10 dB': samples => addBackground(samples, drawSamples(appSoundClips)),
    'noise at 0-10 dB': samples => addBackground(samples, drawSamples(noise)),
    'distance and reverberation': samples =>
      mixAtSnr(addReverberation(samples, random), drawSamples(noise), 15),
    '-30 dB gain': samples => applyGain(samples, -30),
    // Encoding to 16 bits clips every sample more than 3 dB above the RMS level.
    clipping: samples => normalizeLevel(samples, -3),
    '300-3400 Hz band': samples => applyBandPass(samples, 300, 3400),
  };
  return [
    ...Object.entries(effects).map(([name, applyEffect]) => ({name, clips, applyEffect})),
    {
      name: TELEVISION_CONDITION,
      clips: range(TELEVISION_CLIP_COUNT).map(() => drawItem(random, speech)),
      applyEffect: simulateTelevision,
    },
    {
      name: 'raised-pitch laughter and child speech',
      clips: [...laughter, ...childSpeech.slice(0, laughter.length)],
      applyEffect: raisePitch,
    },
    {
      name: 'raised-pitch cries',
      clips: filterByCategory(clips, [CRY_CATEGORY]),
      applyEffect: raisePitch,
    },
  ];
}
