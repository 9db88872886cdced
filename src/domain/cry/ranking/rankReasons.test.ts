import {cross, sum} from 'd3-array';
import {subMinutes} from 'date-fns/subMinutes';
import {buildSampleEntries} from '../../../../dev/sampleData/buildSampleEntries';
import {buildSnapshot, listPastDates, type SnapshotOptions} from '../../../../test/buildSnapshot';
import {
  BABY_ID,
  buildDiaperEntry,
  buildFeedEntry,
  DEFAULT_NOW,
  toInstant,
} from '../../../../test/factories';
import {CRY_REASONS, type CryFeatures, type CryFeedback, type CryReason} from '../types';
import {getConfidence, rankReasons} from './rankReasons';
import {NEUTRAL_FEATURES} from './soundTerm';

const sustainedHighCry = {
  rmsDb: -8,
  cryRatio: 1,
  pitchHz: 680,
  pauseRateHz: 0.2,
  meanPauseSeconds: 0.12,
  boutRegularity: null,
};
const intermittentSoftCry = {
  rmsDb: -42,
  cryRatio: 0.45,
  pitchHz: 340,
  pauseRateHz: 0.6,
  meanPauseSeconds: 0.95,
  boutRegularity: 0.3,
};

const hungryDiary = {
  entries: [buildFeedEntry({startAt: '2027-01-14T10:50'})],
  lastWakeAt: '2027-01-14T14:00',
};
const tiredDiary = {
  entries: [buildFeedEntry({startAt: '2027-01-14T13:50'})],
  lastWakeAt: '2027-01-14T11:50',
};
const eveningWithNoNeedDue = {
  entries: [
    buildFeedEntry({startAt: '2027-01-14T18:50'}),
    buildDiaperEntry({startAt: '2027-01-14T18:55'}),
  ],
  lastWakeAt: '2027-01-14T18:50',
  now: '2027-01-14T19:00',
};

/** Every combination of the extreme values of the features. */
const extremeCries = cross([-100, 0], [0, 200, 1200]).flatMap(([rmsDb, pitchHz]) =>
  cross([0, 4], [null, 0, 1], (meanPauseSeconds, boutRegularity) => ({
    ...NEUTRAL_FEATURES,
    rmsDb,
    pitchHz,
    meanPauseSeconds,
    boutRegularity,
  })),
);

function rankCry({
  features = NEUTRAL_FEATURES,
  feedback = [],
  ...options
}: SnapshotOptions & {features?: CryFeatures; feedback?: CryFeedback[]} = {}) {
  return rankReasons({...buildSnapshot(options), features, feedback});
}

function buildFeedback(reason: CryReason, count: number) {
  return listPastDates(count).map(date => ({babyId: BABY_ID, createdAt: toInstant(date), reason}));
}

describe('diary', () => {
  test.each([
    ['hunger', 'fed 3.5 h ago and awake 20 min', hungryDiary],
    ['tired', 'fed 30 min ago and awake 2.5 h', tiredDiary],
  ])('ranks %s first for any cry of a 10-week-old %s', (expectedReason, _name, diary) => {
    const topReasons = extremeCries.map(features => rankCry({...diary, features}).topReason);

    expect(new Set(topReasons)).toEqual(new Set([expectedReason]));
  });

  test('calls a need that is clearly due likely', () => {
    expect(rankCry(hungryDiary).confidence).toBe('likely');
  });

  test('does not rank discomfort first for a parent who never logs diapers', () => {
    const topReasons = ['07:00', '09:30', '12:00', '14:45', '17:15', '19:30'].map(time => {
      const now = `2027-01-14T${time}`;
      const entries = buildSampleEntries(BABY_ID, new Date(now), 14).filter(
        entry => entry.type !== 'diaper',
      );
      return rankCry({entries, now}).topReason;
    });

    expect(topReasons).not.toContain('discomfort');
  });

  test('ranks attention first when no need is due', () => {
    const ranking = rankCry({...eveningWithNoNeedDue, baby: {birthDate: '2026-09-20'}});

    expect(ranking.topReason).toBe('attention');
  });

  test.each(CRY_REASONS)(
    'keeps every score below 0.5 without diary evidence, even if %s always helped',
    reason => {
      const feedback = buildFeedback(reason, 10);

      const scores = extremeCries.flatMap(features =>
        Object.values(rankCry({features, feedback}).scores),
      );

      expect(Math.max(...scores)).toBeLessThan(0.5);
    },
  );
});

describe('sound', () => {
  test.each(['discomfort', 'colic'] as const)(
    'scores %s higher for a sustained high cry',
    reason => {
      const high = rankCry({...hungryDiary, features: sustainedHighCry});
      const soft = rankCry({...hungryDiary, features: intermittentSoftCry});

      expect(high.scores[reason]).toBeGreaterThan(1.5 * soft.scores[reason]);
    },
  );

  test.each(['attention', 'tired'] as const)(
    'scores %s higher for an intermittent soft cry',
    reason => {
      const high = rankCry({...hungryDiary, features: sustainedHighCry});
      const soft = rankCry({...hungryDiary, features: intermittentSoftCry});

      expect(soft.scores[reason]).toBeGreaterThan(1.25 * high.scores[reason]);
    },
  );

  test('scores hunger higher for regular bouts', () => {
    const regular = rankCry({features: {...NEUTRAL_FEATURES, boutRegularity: 0.95}});
    const uneven = rankCry({features: {...NEUTRAL_FEATURES, boutRegularity: 0.2}});

    expect(regular.scores.hunger).toBeGreaterThan(uneven.scores.hunger);
  });
});

describe('colic', () => {
  const colickyEvening = {
    ...eveningWithNoNeedDue,
    features: sustainedHighCry,
    feedback: buildFeedback('colic', 10),
  };

  test('is never more than possible', () => {
    expect(rankCry(colickyEvening)).toMatchObject({topReason: 'colic', confidence: 'possibly'});
  });

  test('is offered until the day before 5 months', () => {
    expect(rankCry({...colickyEvening, baby: {birthDate: '2026-08-15'}}).topReason).toBe('colic');
  });

  test('scores 0 from 5 months', () => {
    expect(rankCry({...colickyEvening, baby: {birthDate: '2026-08-14'}}).scores.colic).toBe(0);
  });

  test('scores higher in the evening than in the morning', () => {
    const evening = rankCry({now: '2027-01-14T19:00'});
    const morning = rankCry({now: '2027-01-14T09:00'});

    expect(evening.scores.colic).toBeGreaterThan(morning.scores.colic);
  });
});

describe('what helped before', () => {
  test('one answer raises the score of its reason', () => {
    const {scores} = rankCry({feedback: buildFeedback('tired', 1)});

    expect(scores.tired).toBeGreaterThan(rankCry().scores.tired);
  });

  test('repeated answers decide when the diary does not', () => {
    expect(rankCry({feedback: buildFeedback('tired', 4)}).topReason).toBe('tired');
  });

  test('repeated answers do not outweigh a feed that is due', () => {
    expect(rankCry({...hungryDiary, feedback: buildFeedback('tired', 25)}).topReason).toBe(
      'hunger',
    );
  });

  test.each([
    ["a twin's answer", {babyId: 'twin'}],
    ['an answer older than 30 days', {createdAt: toInstant('2026-12-14T12:00')}],
  ])('ignores %s', (_name, overrides) => {
    const feedback = [{...buildFeedback('tired', 1)[0], ...overrides}];

    expect(rankCry({feedback})).toEqual(rankCry());
  });
});

describe('evidence', () => {
  test('describes the measured sound', () => {
    expect(rankCry({features: intermittentSoftCry}).evidence.sound).toEqual({
      loudness: 'soft',
      pitch: 'low',
      rhythm: 'uneven',
      pauses: 'long',
    });
  });

  test('omits a pitch and a rhythm that could not be measured', () => {
    expect(rankCry({features: {...sustainedHighCry, pitchHz: 0}}).evidence.sound).toEqual({
      loudness: 'loud',
      pitch: null,
      rhythm: null,
      pauses: 'short',
    });
  });

  test('does not describe the pauses of one brief bout', () => {
    const features = {...NEUTRAL_FEATURES, cryRatio: 0.35, meanPauseSeconds: 0};

    expect(rankCry({features}).evidence.sound.pauses).toBeNull();
  });

  test('cites neither the diary nor answers when there are none', () => {
    expect(rankCry().evidence).toMatchObject({needs: [], feedback: null});
  });

  test('cites only the logged needs, highest score first', () => {
    expect(rankCry(tiredDiary).evidence.needs).toEqual([
      {need: 'sleep', elapsedMinutes: 150, usualMinutes: 90, usualSource: 'age'},
      {need: 'feed', elapsedMinutes: 30, usualMinutes: 180, usualSource: 'age'},
    ]);
  });

  test('cites the most frequent answer', () => {
    const feedback = [...buildFeedback('hunger', 1), ...buildFeedback('attention', 3)];

    expect(rankCry({feedback}).evidence.feedback).toEqual({
      reason: 'attention',
      helpedCount: 3,
      answerCount: 4,
    });
  });
});

describe.each([0, 45, 300, 900])('with all care logged %i minutes ago', minutes => {
  const startAt = subMinutes(DEFAULT_NOW, minutes).toISOString();
  const entries = [
    ...buildSampleEntries(BABY_ID, new Date(startAt), 3),
    buildFeedEntry({startAt}),
    buildDiaperEntry({startAt}),
  ];
  const rankings = extremeCries.map(features => rankCry({entries, lastWakeAt: startAt, features}));

  test('the scores sum to 1', () => {
    for (const {scores} of rankings) {
      expect(sum(Object.values(scores))).toBeCloseTo(1, 10);
    }
  });

  test('the top and the second reason hold the two highest scores', () => {
    for (const {scores, topReason, secondReason} of rankings) {
      const sortedScores = Object.values(scores).sort((left, right) => right - left);

      expect([scores[topReason], scores[secondReason]]).toEqual(sortedScores.slice(0, 2));
    }
  });
});

test.each([
  [0.499, 'possibly'],
  [0.5, 'likely'],
])('words a top score of %d as %s', (score, expectedConfidence) => {
  expect(getConfidence(score)).toBe(expectedConfidence);
});
