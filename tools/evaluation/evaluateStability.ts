// Usage: npm run --silent evaluate:stability -- <corpus_directory>
// Measures how often a validation cry keeps its top reason when it is louder, quieter or shifted
// in time. Exits with 1 when any fraction is below 0.9.
import {mean} from 'd3-array';
import {subMinutes} from 'date-fns/subMinutes';
import {encodeWav} from '../../dev/audio/encodeWav';
import {analyzeClip} from '../../src/domain/cry/analysis/analyzeClip';
import {rankReasons} from '../../src/domain/cry/ranking/rankReasons';
import type {CareSnapshot} from '../../src/domain/cry/ranking/types';
import type {ClipAnalysis, CryReason} from '../../src/domain/cry/types';
import {computeChangedMonths} from '../../src/domain/diary/entryChanges';
import {applyGain} from './cry/audioEffects';
import {SAMPLE_RATE} from './cry/decodeAudioFiles';
import {CRY_CATEGORY, loadCorpusClips, readManifest} from './cry/loadClips';
import {BABY, buildEntry} from './diary/loadDiaries';
import {printJson} from './printJson';

const MIN_STABLE_FRACTION = 0.9;

/** `BABY` is 10 weeks old. */
const NOW = new Date('2024-03-14T14:20Z');

/** Moves the samples later by `seconds`. Those that leave one end enter at the other. */
function rotateSamples(samples: Float32Array, seconds: number): Float32Array {
  const offset = samples.length - seconds * SAMPLE_RATE;
  return samples.map((_, index) => samples[(index + offset) % samples.length]);
}

const EFFECTS: Record<string, (samples: Float32Array) => Float32Array> = {
  '+12 dB': samples => applyGain(samples, 12),
  '-12 dB': samples => applyGain(samples, -12),
  '+0.3 s': samples => rotateSamples(samples, 0.3),
  '-0.3 s': samples => rotateSamples(samples, -0.3),
};

const EMPTY_SNAPSHOT: CareSnapshot = {baby: BABY, entriesByMonth: {}, feedTimer: null, now: NOW};

function buildSnapshot(minutesSinceFeed: number, minutesAwake: number): CareSnapshot {
  const feedMs = subMinutes(NOW, minutesSinceFeed).getTime();
  const added = [buildEntry('feed', {startMs: feedMs, endMs: feedMs})];
  return {
    ...EMPTY_SNAPSHOT,
    baby: {...BABY, lastWakeAt: subMinutes(NOW, minutesAwake).toISOString()},
    entriesByMonth: computeChangedMonths({}, {added}),
  };
}

const SNAPSHOT_GROUPS = {
  emptyDiary: [EMPTY_SNAPSHOT],
  withDiary: [30, 75, 120, 165, 210].flatMap(minutesSinceFeed =>
    [20, 50, 80, 110].map(minutesAwake => buildSnapshot(minutesSinceFeed, minutesAwake)),
  ),
};

/** Encoding clips the loud samples, as a recorder would. */
function analyzeRecording(samples: Float32Array): ClipAnalysis {
  return analyzeClip(encodeWav(samples, SAMPLE_RATE));
}

function getTopReason(analysis: ClipAnalysis, snapshot: CareSnapshot): CryReason | null {
  const {isCryDetected, features} = analysis;
  return isCryDetected ? rankReasons({...snapshot, features, feedback: []}).topReason : null;
}

function evaluateStability(corpusDirectory: string): void {
  const rows = readManifest(corpusDirectory).filter(
    row =>
      row.category === CRY_CATEGORY &&
      row.split === 'validation' &&
      row.label_origin !== 'model-labelled',
  );
  const cries = loadCorpusClips(corpusDirectory, rows)
    .map(({samples}) => ({samples, analysis: analyzeRecording(samples)}))
    .filter(({analysis}) => analysis.isCryDetected);

  for (const [effect, applyEffect] of Object.entries(EFFECTS)) {
    const changedAnalyses = cries.map(({samples}) => analyzeRecording(applyEffect(samples)));
    const computeStableFraction = (snapshot: CareSnapshot): number | undefined =>
      mean(cries, ({analysis}, index) =>
        Number(getTopReason(analysis, snapshot) === getTopReason(changedAnalyses[index], snapshot)),
      );
    const fractions = Object.entries(SNAPSHOT_GROUPS).map(
      ([name, snapshots]) => [name, mean(snapshots, computeStableFraction) ?? 0] as const,
    );
    printJson({effect, clipCount: cries.length, ...Object.fromEntries(fractions)});
    if (fractions.some(([, fraction]) => fraction < MIN_STABLE_FRACTION)) {
      console.error(`FAIL ${effect}: a fraction is below ${MIN_STABLE_FRACTION}`);
      process.exitCode = 1;
    }
  }
}

const [corpusArgument] = process.argv.slice(2);
if (corpusArgument) {
  evaluateStability(corpusArgument);
} else {
  console.error('Usage: npm run --silent evaluate:stability -- <corpus_directory>');
  process.exitCode = 2;
}
