import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {range} from 'd3-array';
import {decodeWav} from '../../../src/domain/audio/decodeWav';

export const SAMPLE_RATE = 16000;
/** Starting ffmpeg takes longer than decoding a file, so one process decodes many. */
const BATCH_SIZE = 50;

function decodeBatch(filePaths: string[], outputDirectory: string): Float32Array[] {
  const wavPaths = filePaths.map((_, index) => path.join(outputDirectory, `${index}.wav`));
  const format = ['-ac', '1', '-ar', String(SAMPLE_RATE)];
  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error'],
    ...filePaths.flatMap(filePath => ['-i', path.resolve(filePath)]),
    ...wavPaths.flatMap((wavPath, index) => ['-map', `${index}:a`, ...format, wavPath]),
  ]);
  return wavPaths.map(wavPath => decodeWav(readFileSync(wavPath)).samples);
}

/** Decodes audio files to mono samples at `SAMPLE_RATE`, with the ffmpeg on PATH. */
export function decodeAudioFiles(filePaths: string[]): Float32Array[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hushlet-audio-'));
  try {
    return range(0, filePaths.length, BATCH_SIZE).flatMap(start =>
      decodeBatch(filePaths.slice(start, start + BATCH_SIZE), outputDirectory),
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
