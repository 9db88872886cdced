// Usage: npm run evaluate:cry -- <corpus_directory> [--seed <integer>] [--sources <a,b,...>]
// Measures the bundled detector on the validation split and under stress, and fails past a limit.
// --seed draws other stress clips than those on which the thresholds were chosen.
// With --sources, it measures every file of those sources, for a model trained without them.
import {parseArgs} from 'node:util';
import {groups, quantile} from 'd3-array';
import {encodeWav} from '../../dev/audio/encodeWav';
import {analyzeClip} from '../../src/domain/cry/analysis/analyzeClip';
import type {ClipAnalysis, CryFeatures} from '../../src/domain/cry/types';
import {SAMPLE_RATE} from './cry/decodeAudioFiles';
import {computeErrorRates} from './cry/errorRates';
import {
  CRY_CATEGORY,
  loadAppSoundClips,
  loadCorpusClips,
  readManifest,
  type LabelledClip,
  type ManifestRow,
} from './cry/loadClips';
import {
  createStressConditions,
  filterByCategory,
  SPEECH_CATEGORIES,
  TELEVISION_CONDITION,
  type StressCondition,
} from './cry/stressConditions';

type Result = ClipAnalysis & {category: string};
type Limit = {name: string; percent: number; maxPercent: number};

/** Model-labelled, but the only negatives from the same phones as the cries. */
const PHONE_CATEGORY = 'phone_non_cry';
const PERCENTILES = [3, 10, 25, 50, 75, 90, 97];

function isEvaluated(row: ManifestRow): boolean {
  const isTrusted = row.label_origin !== 'model-labelled' || row.category === PHONE_CATEGORY;
  return isTrusted && row.category !== 'impulse_response';
}

function analyzeClips(
  clips: LabelledClip[],
  applyEffect: StressCondition['applyEffect'] = samples => samples,
): Result[] {
  return clips.map(({category, samples}) => ({
    category,
    ...analyzeClip(encodeWav(applyEffect(samples), SAMPLE_RATE)),
  }));
}

function printTable(title: string, rows: Array<[string, Record<string, number>]>): void {
  const roundValues = (values: Record<string, number>): Record<string, number> =>
    Object.fromEntries(
      Object.entries(values)
        .filter(([, value]) => !Number.isNaN(value))
        .map(([column, value]) => [column, Number(value.toFixed(2))]),
    );
  console.log(`\n${title}`);
  console.table(Object.fromEntries(rows.map(([name, values]) => [name, roundValues(values)])));
}

function printErrorRates(title: string, resultGroups: Array<[string, Result[]]>): void {
  printTable(
    `${title} (rates in %)`,
    resultGroups.map(([name, results]) => [name, computeErrorRates(results)]),
  );
}

function groupByCategory(results: Result[]): Array<[string, Result[]]> {
  return groups(results, result => result.category).sort(([left], [right]) =>
    left.localeCompare(right),
  );
}

function printFeaturePercentiles(results: Result[]): void {
  const cries = filterByCategory(results, [CRY_CATEGORY]).filter(result => result.isCryDetected);
  const computePercentiles = (name: keyof CryFeatures): Record<string, number> =>
    Object.fromEntries(
      PERCENTILES.map(percentile => [
        `p${percentile}`,
        quantile(cries, percentile / 100, cry => cry.features[name]) ?? NaN,
      ]),
    );
  const names = Object.keys(results[0].features) as Array<keyof CryFeatures>;
  printTable(
    `Features of the ${cries.length} detected cries of both splits`,
    names.map(name => [name, computePercentiles(name)]),
  );
}

function evaluateValidationClips(clips: LabelledClip[]): Limit[] {
  const results = analyzeClips(clips);
  const trustedResults = results.filter(result => result.category !== PHONE_CATEGORY);
  printErrorRates('Validation split', [
    ...groupByCategory(results),
    [`all but ${PHONE_CATEGORY}`, trustedResults],
  ]);
  const {recall, balancedError} = computeErrorRates(trustedResults);
  const speech = computeErrorRates(filterByCategory(results, SPEECH_CATEGORIES));
  const phone = computeErrorRates(filterByCategory(results, [PHONE_CATEGORY]));
  return [
    {name: 'missed cries', percent: 100 - recall, maxPercent: 7},
    {name: 'false positives on speech', percent: speech.falsePositiveRate, maxPercent: 1},
    {
      name: `false positives on ${PHONE_CATEGORY}`,
      percent: phone.falsePositiveRate,
      maxPercent: 20,
    },
    {name: 'validation balanced error', percent: balancedError, maxPercent: 1.8},
  ];
}

function evaluateStressConditions(validationClips: LabelledClip[], seed: number): Limit[] {
  const appSoundClips = loadAppSoundClips();
  const trustedClips = validationClips.filter(clip => clip.category !== PHONE_CATEGORY);
  const resultsByCondition = Object.fromEntries(
    createStressConditions(trustedClips, appSoundClips, seed).map(({name, clips, applyEffect}) => [
      name,
      analyzeClips(clips, applyEffect),
    ]),
  );
  const stressResults = Object.values(resultsByCondition).flat();
  const appSoundResults = analyzeClips(appSoundClips);
  printErrorRates('Stress conditions', [
    ...Object.entries(resultsByCondition),
    ['all conditions', stressResults],
    ['app sounds alone', appSoundResults],
  ]);
  const {balancedError} = computeErrorRates(stressResults);
  const television = computeErrorRates(resultsByCondition[TELEVISION_CONDITION]);
  const appSounds = computeErrorRates(appSoundResults);
  return [
    {name: 'stress balanced error', percent: balancedError, maxPercent: 5},
    {name: 'false positives on television', percent: television.falsePositiveRate, maxPercent: 1},
    {name: 'false positives on app sounds', percent: appSounds.falsePositiveRate, maxPercent: 0},
  ];
}

function checkLimit({name, percent, maxPercent}: Limit): void {
  const isMet = percent <= maxPercent;
  console.log(`${isMet ? 'PASS' : 'FAIL'} ${name}: ${percent.toFixed(2)}% (limit ${maxPercent}%)`);
  if (!isMet) {
    process.exitCode = 1;
  }
}

function evaluateDetector(corpusDirectory: string, seed: number, sources?: string[]): void {
  const rows = readManifest(corpusDirectory).filter(isEvaluated);
  const loadClips = (isSelected: (row: ManifestRow) => boolean): LabelledClip[] =>
    loadCorpusClips(corpusDirectory, rows.filter(isSelected));

  if (sources) {
    const unknownSource = sources.find(source => !rows.some(row => row.source === source));
    if (unknownSource !== undefined) {
      throw new Error(`The manifest has no source "${unknownSource}"`);
    }
    const results = analyzeClips(loadClips(row => sources.includes(row.source)));
    printErrorRates(sources.join(', '), [...groupByCategory(results), ['all', results]]);
    return;
  }
  printFeaturePercentiles(analyzeClips(loadClips(row => row.category === CRY_CATEGORY)));
  const clips = loadClips(row => row.split === 'validation');
  [...evaluateValidationClips(clips), ...evaluateStressConditions(clips, seed)].forEach(checkLimit);
}

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {seed: {type: 'string', default: '1'}, sources: {type: 'string'}},
});
const seed = Number(values.seed);
if (positionals.length === 1 && Number.isInteger(seed)) {
  evaluateDetector(positionals[0], seed, values.sources?.split(','));
} else {
  console.error(
    'Usage: npm run evaluate:cry -- <corpus_directory> [--seed <integer>] [--sources <a,b,...>]',
  );
  process.exitCode = 2;
}
