// Usage: npm run --silent evaluate:diary -- <diary_directory> [--details]
// Replays real diaries through the app's nap prediction and reason ranking, using only the past.
// Exits with 1 on a regression. With --details, it prints more metrics, pooled and per diary.
import {parseArgs} from 'node:util';
import {mean, sum} from 'd3-array';
import {loadDiaries, type Diary} from './diary/loadDiaries';
import {
  computeNapMetrics,
  computeRangeMetrics,
  listNapSamples,
  type NapMetrics,
} from './diary/napProtocol';
import {
  computeEventMetrics,
  listEventSamples,
  rankSample,
  type EventMetrics,
} from './diary/nextEventProtocol';
import {printJson} from './printJson';

type Metrics = {nap: NapMetrics; nextEvent: EventMetrics};

/** Identifies the four diaries that the absolute targets were set for. */
const REFERENCE_ROW_COUNT = 10454;

function computeMetrics(diaries: Diary[]): Metrics {
  return {
    nap: computeNapMetrics(diaries.flatMap(listNapSamples)),
    nextEvent: computeEventMetrics(diaries.flatMap(listEventSamples)),
  };
}

function printDetails(name: string, diaries: Diary[]): void {
  const {nap, nextEvent} = computeMetrics(diaries);
  const rankings = diaries.flatMap(listEventSamples).map(rankSample);
  const likelyFraction = mean(rankings, ranking => Number(ranking.confidence === 'likely'));
  printJson({
    name,
    nap: {...nap, ...computeRangeMetrics(diaries.flatMap(listNapSamples))},
    nextEvent: {...nextEvent, likelyFraction},
  });
}

/** Any diaries must beat the baselines. The reference diaries must also meet the targets. */
function listRegressions({nap, nextEvent}: Metrics, isReference: boolean): string[] {
  const conditions = {
    'nap.maeMinutes is above its baseline': nap.maeMinutes > nap.ageTableMaeMinutes,
    'nextEvent.balancedAccuracy is below its baseline':
      nextEvent.balancedAccuracy < nextEvent.overdueRatioBalancedAccuracy,
    ...(isReference && {
      'nap.sampleCount is not 1819': nap.sampleCount !== 1819,
      'nap.maeMinutes is above 24.5': nap.maeMinutes > 24.5,
      'nextEvent.sampleCount is not 2081': nextEvent.sampleCount !== 2081,
      'nextEvent.balancedAccuracy is below 0.6': nextEvent.balancedAccuracy < 0.6,
      'nextEvent.highConfidencePrecision is below 0.65':
        (nextEvent.highConfidencePrecision || 0) < 0.65,
    }),
  };
  return Object.entries(conditions).flatMap(([message, isTrue]) => (isTrue ? [message] : []));
}

function evaluateDiaries(directory: string, hasDetails: boolean): void {
  const diaries = loadDiaries(directory);
  const metrics = computeMetrics(diaries);
  if (hasDetails) {
    diaries.forEach(diary => printDetails(diary.name, [diary]));
    printDetails('pooled', diaries);
  } else {
    printJson(metrics);
  }
  const isReference = sum(diaries, diary => diary.rowCount) === REFERENCE_ROW_COUNT;
  for (const regression of listRegressions(metrics, isReference)) {
    console.error(`FAIL ${regression}`);
    process.exitCode = 1;
  }
}

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {details: {type: 'boolean', default: false}},
});
if (positionals.length === 1) {
  evaluateDiaries(positionals[0], values.details);
} else {
  console.error('Usage: npm run --silent evaluate:diary -- <diary_directory> [--details]');
  process.exitCode = 2;
}
