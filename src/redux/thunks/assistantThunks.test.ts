import {createTestStore} from '../../../test/createTestStore';
import {BABY_ID, buildBaby, CONSENT_SETTINGS} from '../../../test/factories';
import {createPremiumServices} from '../../../test/fakes/createPremiumServices';
import {flushPromises} from '../../../test/flushPromises';
import {allDataDeleted} from '../actions';
import {settingsChanged} from '../slices/settingsSlice';
import {sendQuestion} from './assistantThunks';

async function createSubscriberStore() {
  const result = await createTestStore({
    services: createPremiumServices(),
    state: {babies: [buildBaby(), buildBaby({id: 'twin'})], settings: CONSENT_SETTINGS},
  });
  await flushPromises();
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('sends nothing without consent', async () => {
  const {store, services} = await createSubscriberStore();
  store.dispatch(settingsChanged({assistantConsentAt: null}));

  await store.dispatch(sendQuestion('Why?'));

  expect(services.assistant.requests).toEqual([]);
});

test('sends nothing without Premium', async () => {
  const {store, services} = await createTestStore({state: {settings: CONSENT_SETTINGS}});

  await store.dispatch(sendQuestion('Why?'));

  expect(services.assistant.requests).toEqual([]);
});

test('sends one request for a double tap', async () => {
  const {store, services} = await createSubscriberStore();

  await Promise.all([store.dispatch(sendQuestion('Why?')), store.dispatch(sendQuestion('Why?'))]);

  expect(services.assistant.requests).toHaveLength(1);
});

test('stores the reply for the baby that was active when the question was sent', async () => {
  const {store} = await createSubscriberStore();

  const request = store.dispatch(sendQuestion('Why?'));
  store.dispatch(settingsChanged({activeBabyId: 'twin'}));
  await request;

  expect(store.getState().chat.map(({babyId}) => babyId)).toEqual([BABY_ID, BABY_ID]);
});

test('discards a reply that arrives after all data was deleted', async () => {
  const {store} = await createSubscriberStore();

  const request = store.dispatch(sendQuestion('Why?'));
  store.dispatch(allDataDeleted());
  await request;

  expect(store.getState().chat).toEqual([]);
});
