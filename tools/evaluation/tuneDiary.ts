// Usage: npm run --silent tune:diary -- <diary_directory>
// Selects the parameters of both diary models on a grid. The held-out score rates each baby with
// the parameters that were best for the other babies.
import {greatest, leastIndex, mean} from 'd3-array';
import {computeDiaryTerm, type DiaryParameters} from '../../src/domain/cry/ranking/diaryTerm';
import {CRY_REASONS} from '../../src/domain/cry/types';
import type {NapParameters} from '../../src/domain/sleep/napPrediction';
import {loadDiaries} from './diary/loadDiaries';
import {computeNapError, listNapSamples} from './diary/napProtocol';
import {
  computeBalancedAccuracy,
  getOutcome,
  listEventSamples,
  type EventSample,
  type Outcome,
} from './diary/nextEventProtocol';
import {printJson} from './printJson';

type Grid<Parameters> = Record<keyof Parameters, number[]>;

const NAP_GRID: Grid<NapParameters> = {
  clockScaleMinutes: [45, 70, 100],
  recentSleepScaleMinutes: [60, 120, 240],
  guidelineWeight: [0, 0.5, 1],
};

const DIARY_GRID: Grid<DiaryParameters> = {
  ownBandwidth: [0.25],
  sharedBandwidth: [0.6, 0.8, 1.2],
  clockConcentration: [1, 2],
  priorMinutes: [30, 60],
  diaperFactor: [1, 1.25, 1.5],
};

function listCombinations<Parameters>(grid: Grid<Parameters>): Parameters[] {
  return Object.entries<number[]>(grid).reduce(
    (combinations, [name, values]) =>
      combinations.flatMap(combination => values.map(value => ({...combination, [name]: value}))),
    [{} as Parameters],
  );
}

function tuneParameters<Parameters, Sample, Result>(
  grid: Grid<Parameters>,
  samplesByBaby: Sample[][],
  getResult: (sample: Sample, parameters: Parameters) => Result,
  computeLoss: (results: Result[]) => number,
): {parameters: Parameters; loss: number; heldOutLoss: number} {
  const candidates = listCombinations(grid).map(parameters => ({
    parameters,
    resultsByBaby: samplesByBaby.map(samples =>
      samples.map(sample => getResult(sample, parameters)),
    ),
  }));

  function selectCandidate(heldOutIndex: number | null): (typeof candidates)[number] {
    const losses = candidates.map(({resultsByBaby}) =>
      computeLoss(resultsByBaby.filter((_, index) => index !== heldOutIndex).flat()),
    );
    return candidates[leastIndex(losses) ?? 0];
  }

  const best = selectCandidate(null);
  return {
    parameters: best.parameters,
    loss: computeLoss(best.resultsByBaby.flat()),
    heldOutLoss: computeLoss(
      samplesByBaby.flatMap((_, index) => selectCandidate(index).resultsByBaby[index]),
    ),
  };
}

function predictNextEvent(sample: EventSample, parameters: DiaryParameters): Outcome {
  const {weights} = computeDiaryTerm(sample.snapshot, parameters);
  const topReason = greatest(CRY_REASONS, reason => weights[reason]);
  return getOutcome(sample, topReason);
}

function tuneDiaryModels(directory: string): void {
  const diaries = loadDiaries(directory);
  printJson({
    metric: 'nap error in minutes',
    ...tuneParameters(
      NAP_GRID,
      diaries.map(listNapSamples),
      computeNapError,
      errors => mean(errors) ?? NaN,
    ),
  });
  printJson({
    metric: 'next event balanced error',
    ...tuneParameters(
      DIARY_GRID,
      diaries.map(listEventSamples),
      predictNextEvent,
      outcomes => 1 - computeBalancedAccuracy(outcomes),
    ),
  });
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument) {
  tuneDiaryModels(directoryArgument);
} else {
  console.error('Usage: npm run --silent tune:diary -- <diary_directory>');
  process.exitCode = 2;
}
