import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {range} from 'd3-array';
import Papa from 'papaparse';
import {decodeAudioFiles, SAMPLE_RATE} from './decodeAudioFiles';

export const CLIP_LENGTH = 5 * SAMPLE_RATE;
export const CRY_CATEGORY = 'infant_cry';
const APP_SOUND_DIRECTORY = path.join(__dirname, '../../../src/assets/audio');

export type ManifestRow = Record<'path' | 'split' | 'category' | 'source' | 'label_origin', string>;

export type LabelledClip = {name: string; category: string; samples: Float32Array};

export function readManifest(corpusDirectory: string): ManifestRow[] {
  const text = readFileSync(path.join(corpusDirectory, 'manifest.csv'), 'utf8');
  return Papa.parse<ManifestRow>(text, {header: true, skipEmptyLines: true}).data;
}

/** The middle five seconds. A shorter file is looped, so that duration cannot decide the result. */
export function cropOrLoopSamples(samples: Float32Array): Float32Array {
  const excerpt = samples.subarray(Math.max((samples.length - CLIP_LENGTH) / 2, 0));
  const clip = new Float32Array(CLIP_LENGTH);
  for (let start = 0; start < CLIP_LENGTH; start += excerpt.length) {
    clip.set(excerpt.subarray(0, CLIP_LENGTH - start), start);
  }
  return clip;
}

export function loadCorpusClips(corpusDirectory: string, rows: ManifestRow[]): LabelledClip[] {
  const recordings = decodeAudioFiles(rows.map(row => path.join(corpusDirectory, row.path)));
  return rows.map((row, index) => ({
    name: row.path,
    category: row.category,
    samples: cropOrLoopSamples(recordings[index]),
  }));
}

/** Every consecutive five seconds of the sounds that the app plays. */
export function loadAppSoundClips(): LabelledClip[] {
  const fileNames = globSync('**/*.{wav,m4a}', {cwd: APP_SOUND_DIRECTORY}).sort();
  const sounds = decodeAudioFiles(fileNames.map(name => path.join(APP_SOUND_DIRECTORY, name)));
  return sounds.flatMap((samples, index) =>
    range(0, Math.max(samples.length - CLIP_LENGTH, 0) + 1, CLIP_LENGTH).map(start => ({
      name: `${fileNames[index]} at ${start / SAMPLE_RATE} s`,
      category: 'app_sound',
      samples: cropOrLoopSamples(samples.subarray(start, start + CLIP_LENGTH)),
    })),
  );
}
