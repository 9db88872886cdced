import {
  BABY_ID,
  buildFeedEntry,
  buildSleepEntry,
  buildWeightEntry,
  DEFAULT_NOW,
  toInstant,
} from '../../../../test/factories';
import {createFeedTimer, setActiveSide} from '../feedTimer';
import type {EntryDraft} from '../types';
import {type EntryForm, toEntryForm} from './entryForm';
import type {Notation} from './numberFields';
import {parseEntryForm, parseFeedTimerForm} from './parseEntryForm';

const now = new Date(DEFAULT_NOW);
const metric: Notation = {units: 'metric', decimalSeparator: '.'};
const imperial: Notation = {units: 'imperial', decimalSeparator: '.'};

function editDraft(draft: EntryDraft, changes: Partial<EntryForm>, notation = metric) {
  return parseEntryForm(draft, {...toEntryForm(draft, notation), ...changes}, notation, now);
}

test.each(['4,25', ' 4.25 '])('reads "%s" as 4.25 kg', kg => {
  expect(editDraft(buildWeightEntry(), {kg})).toMatchObject({draft: {kg: 4.25}, errors: []});
});

test.each(['', 'abc', '4.2.5', '-4', '1e1', '3520'])('rejects the weight "%s"', kg => {
  expect(editDraft(buildWeightEntry(), {kg}).errors).toEqual(['kgOutOfRange']);
});

test('rejects an unreadable optional amount instead of dropping it', () => {
  expect(editDraft(buildFeedEntry(), {volume: '9o'}).errors).toEqual(['amountMlOutOfRange']);
});

test('converts pounds and ounces to kg', () => {
  const {draft} = editDraft(buildWeightEntry(), {pounds: '7', ounces: '8'}, imperial);

  expect(draft).toMatchObject({kg: expect.closeTo(3.40194, 5)});
});

test('keeps 4 oz after saving, reopening and saving again', () => {
  const firstDraft = editDraft(buildFeedEntry(), {volume: '4'}, imperial).draft;

  const secondDraft = editDraft(firstDraft, {}, imperial).draft;

  expect(toEntryForm(secondDraft, imperial).volume).toBe('4');
});

test.each([buildFeedEntry({amountMl: 120}), buildWeightEntry({kg: 5.555})])(
  'does not round an untouched $type value that is shown in other units',
  entry => {
    expect(editDraft(entry, {}, imperial).draft).toEqual(entry);
  },
);

test('removes the side and its duration when a feed becomes a bottle', () => {
  const feed = buildFeedEntry({method: 'breast', side: 'left', leftDurationSeconds: 600});

  expect(editDraft(feed, {method: 'bottle'}).draft).toMatchObject({
    side: null,
    leftDurationSeconds: null,
  });
});

test('moves an imported weight past its end, which its editor does not show', () => {
  const weight = buildWeightEntry({startAt: '2027-01-14T10:00', endAt: '2027-01-14T10:05'});

  expect(editDraft(weight, {startAt: toInstant('2027-01-14T11:00')}).errors).toEqual([]);
});

test('requires an end on a sleep that started more than 14 h ago', () => {
  const sleep = buildSleepEntry({startAt: '2027-01-13T10:00'});

  expect(editDraft(sleep, {}).errors).toEqual(['endMissing']);
});

describe('a feed timer left on for 30 h', () => {
  const leftTimer = createFeedTimer(BABY_ID, 'left', new Date('2027-01-13T08:20'));
  const timer = setActiveSide(leftTimer, 'right', new Date('2027-01-13T08:30'));
  const form = toEntryForm(buildFeedEntry({startAt: timer.startAt}), metric);

  test('requires an end', () => {
    expect(parseFeedTimerForm(timer, form, metric, now).errors).toEqual(['endMissing']);
  });

  test('rejects an end more than 3 h after the start', () => {
    const endAt = toInstant('2027-01-13T12:00');

    expect(parseFeedTimerForm(timer, {...form, endAt}, metric, now).errors).toEqual([
      'feedTooLong',
    ]);
  });

  test('counts its last side only until the chosen end', () => {
    const endAt = toInstant('2027-01-13T08:35');

    expect(parseFeedTimerForm(timer, {...form, endAt}, metric, now)).toMatchObject({
      draft: {side: 'both', leftDurationSeconds: 600, rightDurationSeconds: 300},
      errors: [],
    });
  });
});
