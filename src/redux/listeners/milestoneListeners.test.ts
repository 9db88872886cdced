import {createTestStore} from '../../../test/createTestStore';
import {buildBaby, buildMilestoneProgress} from '../../../test/factories';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {flushPromises} from '../../../test/flushPromises';
import {babyRemoved} from '../actions';
import {saveChange} from '../thunks/storageThunks';

const state = {
  babies: [buildBaby(), buildBaby({id: 'twin'})],
  milestones: [
    buildMilestoneProgress({photoUri: 'first.jpg'}),
    buildMilestoneProgress({babyId: 'twin', photoUri: 'twin.jpg'}),
  ],
};

async function launchWithPhotos(fileNames: string[]) {
  jest.useFakeTimers();
  const services = createFakeServices();
  await Promise.all(fileNames.map(name => services.photos.writePhoto(name, Uint8Array.of(1))));
  return createTestStore({services, state});
}

test('the launch deletes a photo that a killed editor left behind', async () => {
  const {services} = await launchWithPhotos(['first.jpg', 'twin.jpg', 'unsaved.jpg']);

  await flushPromises();

  expect(await services.photos.listPhotoFileNames()).toEqual(['first.jpg', 'twin.jpg']);
});

test("removing a baby deletes only that baby's photos", async () => {
  const {store, services} = await launchWithPhotos(['first.jpg', 'twin.jpg']);

  await store.dispatch(saveChange({actions: [babyRemoved('twin')]}));
  await flushPromises();

  expect(await services.photos.listPhotoFileNames()).toEqual(['first.jpg']);
});
