import {seedStorage} from '../dev/sampleData/seedStorage';
import {appLaunched} from '../src/redux/actions';
import {createDatabase} from '../src/redux/persistence/createDatabase';
import {createStore} from '../src/redux/store';
import {buildSeed, type SeedOptions} from './buildSeed';
import {createFakeServices, type FakeServices} from './fakes/createFakeServices';

/** Creates a store from what `services.storage` holds, as a launch does. */
export async function launchStore(services: FakeServices) {
  const database = createDatabase(services.storage);
  const store = await createStore(services, database, await database.load());
  store.dispatch(appLaunched());
  return store;
}

/** Creates the real store over fakes, without the UI. */
export async function createTestStore({
  services = createFakeServices(),
  ...seedOptions
}: SeedOptions & {services?: FakeServices} = {}) {
  await seedStorage(services.storage, buildSeed(seedOptions));
  return {store: await launchStore(services), services};
}
