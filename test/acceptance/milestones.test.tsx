import {act, screen, userEvent} from '@testing-library/react-native';
import {buildBaby, buildMilestoneProgress} from '../factories';
import {createPremiumServices} from '../fakes/createPremiumServices';
import {advanceTime, pressControl, renderApp, type RenderOptions, restartApp} from '../renderApp';

async function openMilestones() {
  await pressControl('More', 'tab');
  await pressControl(/^Milestones/);
}

async function renderMilestones(options?: RenderOptions) {
  const {services} = await renderApp(options);
  await openMilestones();
  return services;
}

async function renderEditorWithNewPhoto() {
  const services = await renderMilestones();
  await pressControl(/Smiles back/);
  await pressControl('Choose a photo');
  return services;
}

async function renderEditorWithSavedPhoto() {
  const services = await renderEditorWithNewPhoto();
  await pressControl('Mark as reached');
  await pressControl(/Smiles back/);
  return services;
}

test('a marked milestone keeps its date, note and photo after a restart', async () => {
  const services = await renderEditorWithNewPhoto();
  services.datePicker.answers.push('2026-12-24T00:00');
  await pressControl(/^Reached on/);
  await userEvent.paste(screen.getByLabelText('Note'), 'At bath time');
  await pressControl('Mark as reached');

  await restartApp(services);
  await openMilestones();
  await pressControl('Stage 1, Smiles back, Reached 24 December 2026, with a photo');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At bath time');
  expect(await services.photos.listPhotoFileNames()).toEqual(['photo-1.jpg']);
});

test("the ring counts only the active baby's milestones", async () => {
  const milestones = [
    buildMilestoneProgress(),
    buildMilestoneProgress({babyId: 'twin', milestoneId: 'coos'}),
  ];

  await renderMilestones({state: {babies: [buildBaby(), buildBaby({id: 'twin'})], milestones}});

  expect(screen.getByLabelText('1 of 16 milestones reached')).toBeOnTheScreen();
});

test('unmarking lowers the count', async () => {
  await renderMilestones({state: {milestones: [buildMilestoneProgress()]}});
  await pressControl(/Smiles back/);

  await pressControl('Unmark milestone');
  await pressControl('Unmark');

  expect(screen.getByLabelText('0 of 16 milestones reached')).toBeOnTheScreen();
});

test('a future date blocks the save', async () => {
  const services = await renderMilestones();
  await pressControl(/Smiles back/);
  services.datePicker.answers.push('2027-01-15T00:00');
  await pressControl(/^Reached on/);

  await pressControl('Mark as reached');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
});

test('a failed save can be retried with the same photo', async () => {
  const services = await renderEditorWithNewPhoto();
  services.storage.isWriteFailing = true;
  await pressControl('Mark as reached');
  expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();

  services.storage.isWriteFailing = false;
  await pressControl('Mark as reached');

  expect(screen.getByRole('button', {name: /Smiles back.*with a photo/})).toBeOnTheScreen();
  expect(await services.photos.listPhotoFileNames()).toEqual(['photo-1.jpg']);
});

test.each([
  ['permissionDenied', /no access to the camera/],
  ['cameraUnavailable', /camera isn't available/],
  ['failure', /couldn't add that photo/],
] as const)('the picker outcome %s is explained', async (outcome, expectedMessage) => {
  const services = await renderMilestones();
  services.photos.pickOutcome = outcome;
  await pressControl(/Smiles back/);

  await pressControl('Take a photo');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('no photo is orphaned', () => {
  test('after a replacement is saved', async () => {
    const {photos} = await renderEditorWithSavedPhoto();

    await pressControl('Choose another photo');
    await pressControl('Save');

    expect(await photos.listPhotoFileNames()).toEqual(['photo-2.jpg']);
  });

  test('after a replacement is discarded', async () => {
    const {photos} = await renderEditorWithSavedPhoto();

    await pressControl('Choose another photo');
    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await photos.listPhotoFileNames()).toEqual(['photo-1.jpg']);
  });

  test('after the photo is removed', async () => {
    const {photos} = await renderEditorWithSavedPhoto();

    await pressControl('Remove photo');
    await pressControl('Save');

    expect(await photos.listPhotoFileNames()).toEqual([]);
  });

  test('after the milestone is unmarked', async () => {
    const {photos} = await renderEditorWithSavedPhoto();

    await pressControl('Unmark milestone');
    await pressControl('Unmark');

    expect(await photos.listPhotoFileNames()).toEqual([]);
  });

  test('after a failed save is abandoned', async () => {
    const {photos, storage} = await renderEditorWithNewPhoto();
    storage.isWriteFailing = true;

    await pressControl('Mark as reached');
    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await photos.listPhotoFileNames()).toEqual([]);
  });

  test('when the picker finishes after the editor has closed', async () => {
    const {photos} = await renderMilestones();
    const {pickPhoto} = photos;
    photos.pickPhoto = source =>
      new Promise(resolve => setTimeout(() => resolve(pickPhoto(source)), 5000));
    await pressControl(/Smiles back/);

    await pressControl('Choose a photo');
    await pressControl('Close');
    await advanceTime(5000);

    expect(await photos.listPhotoFileNames()).toEqual([]);
  });
});

describe('Premium', () => {
  test('locks 12 stages for a free user', async () => {
    await renderMilestones();

    expect(screen.getAllByRole('button', {name: /, locked$/})).toHaveLength(12);
  });

  test('a locked stage opens the paywall', async () => {
    await renderMilestones();

    await pressControl(/Holds a toy/);

    expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
  });

  test('a saved stage is readable but not editable without it', async () => {
    const milestones = [buildMilestoneProgress({milestoneId: 'laughs', note: 'At the dog'})];
    await renderMilestones({state: {milestones}});

    await pressControl(/Laughs out loud/);

    expect(screen.getByText('At the dog')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
  });

  test('expiry keeps a note that is being typed', async () => {
    const {billing} = await renderMilestones({
      services: createPremiumServices(),
      state: {milestones: [buildMilestoneProgress({milestoneId: 'laughs'})]},
    });
    await pressControl(/Laughs out loud/);
    await userEvent.paste(screen.getByLabelText('Note'), 'At the dog');

    await act(async () => billing.setState('expired'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the dog');
  });
});
