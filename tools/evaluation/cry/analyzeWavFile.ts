import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {InvalidClipError} from '../../../src/domain/audio/InvalidClipError';
import {analyzeClip} from '../../../src/domain/cry/analysis/analyzeClip';
import {rankReasons} from '../../../src/domain/cry/ranking/rankReasons';
import type {RankingInput} from '../../../src/domain/cry/ranking/types';
import type {ClipAnalysis, ReasonScores} from '../../../src/domain/cry/types';

type ClipReport =
  | ({path: string; cryRatio: number; scores: ReasonScores | null} & ClipAnalysis)
  | {path: string; error: string};

/** An eight-week-old at noon with no diary, so that scores depend on the sound alone. */
const RANKING_CONTEXT: Omit<RankingInput, 'features'> = {
  baby: {
    id: 'reference',
    name: null,
    birthDate: '2027-01-01',
    dueDate: null,
    sex: null,
    lastWakeAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
  },
  entriesByMonth: {},
  feedTimer: null,
  feedback: [],
  now: new Date('2027-02-26T12:00'),
};

/** A file itself, or the WAV files at any depth of a directory. */
export function listWavFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) {
    return [inputPath];
  }
  return readdirSync(inputPath, {recursive: true, encoding: 'utf8'})
    .filter(name => path.extname(name).toLowerCase() === '.wav')
    .sort()
    .map(name => path.join(inputPath, name));
}

export function analyzeWavFile(filePath: string): ClipReport {
  try {
    const {isCryDetected, features} = analyzeClip(readFileSync(filePath));
    const scores = isCryDetected ? rankReasons({...RANKING_CONTEXT, features}).scores : null;
    return {path: filePath, isCryDetected, cryRatio: features.cryRatio, features, scores};
  } catch (error) {
    if (error instanceof InvalidClipError) {
      return {path: filePath, error: error.message};
    }
    throw error;
  }
}
