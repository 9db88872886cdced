import * as fc from 'fast-check';
import {createTestStore, launchStore} from '../../../test/createTestStore';
import {
  BABY_ID,
  buildDiaperEntry,
  buildSleepEntry,
  DEFAULT_NOW,
  toInstant,
} from '../../../test/factories';
import {listEntries} from '../../domain/diary/entryQueries';
import {OverlongSleepError} from '../../domain/diary/runningSleep';
import type {Entry} from '../../domain/diary/types';
import {selectEntriesByMonth, selectRunningSleep} from '../selectors/diarySelectors';
import type {AppStore} from '../store';
import {addEntry, deleteEntry, startSleep, stopSleep, updateEntry} from './diaryThunks';
import {saveChange} from './storageThunks';

const nowAt = toInstant(DEFAULT_NOW);

function listStoreEntries(store: AppStore) {
  return listEntries(selectEntriesByMonth(store.getState()), BABY_ID);
}

beforeEach(() => jest.useFakeTimers({now: new Date(DEFAULT_NOW)}));

test('starting a sleep closes the running one at that moment', async () => {
  const {store} = await createTestStore({entries: [buildSleepEntry()]});

  await store.dispatch(startSleep(BABY_ID));

  expect(listStoreEntries(store)).toMatchObject([{endAt: nowAt}, {startAt: nowAt, endAt: null}]);
});

test('undoing a start reopens the sleep that it closed', async () => {
  const sleep = buildSleepEntry();
  const {store} = await createTestStore({entries: [sleep]});
  const inverse = await store.dispatch(startSleep(BABY_ID));

  await store.dispatch(saveChange(inverse!));

  expect(listStoreEntries(store)).toEqual([sleep]);
});

test('two concurrent starts create one sleep', async () => {
  const {store} = await createTestStore();

  await Promise.all([store.dispatch(startSleep(BABY_ID)), store.dispatch(startSleep(BABY_ID))]);

  expect(listStoreEntries(store)).toHaveLength(1);
});

test("starting a sleep leaves a twin's sleep running", async () => {
  const twinSleep = buildSleepEntry({babyId: 'twin'});
  const {store} = await createTestStore({entries: [twinSleep]});

  await store.dispatch(startSleep(BABY_ID));

  expect(selectRunningSleep(store.getState(), 'twin')).toEqual(twinSleep);
});

test.each([startSleep, stopSleep])(
  '%p rejects while a sleep from an earlier month is running',
  async createThunk => {
    const {store} = await createTestStore({
      entries: [
        buildSleepEntry({startAt: '2026-11-20T10:00'}),
        buildSleepEntry({endAt: '2027-01-14T11:00'}),
      ],
    });

    await expect(store.dispatch(createThunk(BABY_ID))).rejects.toThrow(OverlongSleepError);
  },
);

test('an edit sets updatedAt', async () => {
  const diaper = buildDiaperEntry();
  const {store} = await createTestStore({entries: [diaper]});

  await store.dispatch(updateEntry(diaper, {...diaper, kind: 'dry'}));

  expect(listStoreEntries(store)).toEqual([{...diaper, kind: 'dry', updatedAt: nowAt}]);
});

describe('any sequence of add, edit and delete with write failures', () => {
  const operationArbitrary = fc.record({
    kind: fc.constantFrom('add', 'edit', 'delete'),
    targetIndex: fc.nat(),
    start: fc.date({min: new Date('2026-10-30'), max: new Date(DEFAULT_NOW), noInvalidDate: true}),
    note: fc.string({unit: 'grapheme'}),
    isWriteFailing: fc.boolean(),
  });
  type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Changes `acknowledgedEntries` only after the thunk has resolved. */
  async function applyOperation(
    store: AppStore,
    acknowledgedEntries: Map<string, Entry>,
    {kind, targetIndex, start, note}: Operation,
  ) {
    const draft = buildDiaperEntry({startAt: start.toISOString(), note, updatedAt: nowAt});
    const target = [...acknowledgedEntries.values()][targetIndex % acknowledgedEntries.size];
    if (kind === 'add' || !target) {
      const inverse = await store.dispatch(addEntry(BABY_ID, draft));
      const [id] = inverse!.deletedIds!;
      acknowledgedEntries.set(id, {...draft, id});
    } else if (kind === 'edit') {
      await store.dispatch(updateEntry(target, draft));
      acknowledgedEntries.set(target.id, {...draft, id: target.id});
    } else {
      await store.dispatch(deleteEntry(target.id));
      acknowledgedEntries.delete(target.id);
    }
  }

  test('reloads to exactly the acknowledged state', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, {maxLength: 40, size: 'max'});
    const property = fc.asyncProperty(operationsArbitrary, async operations => {
      const {store, services} = await createTestStore();
      const acknowledgedEntries = new Map<string, Entry>();
      for (const operation of operations) {
        services.storage.isWriteFailing = operation.isWriteFailing;
        const [result] = await Promise.allSettled([
          applyOperation(store, acknowledgedEntries, operation),
        ]);
        expect(result.status).toBe(operation.isWriteFailing ? 'rejected' : 'fulfilled');
      }

      const reloadedEntries = listStoreEntries(await launchStore(services));

      expect(new Set(reloadedEntries)).toEqual(new Set(acknowledgedEntries.values()));
      expect(reloadedEntries).toEqual(listStoreEntries(store));
    });

    await fc.assert(property, {seed: 20270114, numRuns: 100});
  });
});
