import {screen, userEvent} from '@testing-library/react-native';
import type {Mix} from '../../src/domain/sounds/types';
import {readStoredData} from '../../src/redux/persistence/readStoredData';
import {buildMix} from '../factories';
import type {FakeServices} from '../fakes/createFakeServices';
import {pressControl, restartApp} from '../renderApp';
import {playSounds} from './playSounds';

const NAME_LABEL = "Name the mix that's playing";

async function openMixesWhilePlayingRain(mixes: Mix[] = [buildMix()]) {
  const services = await playSounds(['Rain'], {state: {mixes}});
  await pressControl('My mixes');
  return services;
}

async function submitMixName(name: string) {
  await userEvent.paste(screen.getByLabelText(NAME_LABEL), name);
  await pressControl('Save mix');
}

async function readMixNames(services: FakeServices) {
  return (await readStoredData(services.storage)).state?.mixes.map(mix => mix.name);
}

test('replays a saved mix after a restart', async () => {
  const services = await openMixesWhilePlayingRain([]);
  await submitMixName('Rainy nap');
  await restartApp(services);
  services.player.setLayers([]);
  await pressControl('Sounds', 'tab');
  await pressControl('My mixes');

  await pressControl('Play Rainy nap');

  expect(services.player.getAudibleGains()).toEqual({rain: 0.4});
});

test('a saved mix replaces the playing layers at its own volumes', async () => {
  const {player} = await openMixesWhilePlayingRain();

  await pressControl('Play Bedtime');

  expect(player.getAudibleGains()).toEqual({sea: 0.8, 'pink-noise': 0.2});
});

test('a saved mix with a locked layer opens the paywall', async () => {
  const {player} = await openMixesWhilePlayingRain([
    buildMix({layers: [{soundId: 'womb', volume: 0.5}]}),
  ]);

  await pressControl('Play Bedtime, locked, Premium');

  expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
  expect(player.getAudibleGains()).toEqual({rain: 0.4});
});

test('rejects a name that is already used', async () => {
  await openMixesWhilePlayingRain();

  await submitMixName('bedtime');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a mix with this name');
});

test('shows a name with template syntax as typed', async () => {
  await openMixesWhilePlayingRain();

  await submitMixName('<b>{{name}} $t(common.save)');

  expect(screen.getByRole('button', {name: 'Pause <b>{{name}} $t(common.save)'})).toBeOnTheScreen();
});

test('shows a failed save and keeps the typed name', async () => {
  const {storage} = await openMixesWhilePlayingRain();
  storage.isWriteFailing = true;

  await submitMixName('Rainy nap');

  expect(await screen.findByText(/^We couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Rainy nap');
});

test('asks before discarding a typed name', async () => {
  await openMixesWhilePlayingRain();
  await userEvent.paste(screen.getByLabelText(NAME_LABEL), 'Rainy nap');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('renames a mix', async () => {
  const services = await openMixesWhilePlayingRain();
  await pressControl(/^Rename Bedtime/);

  await userEvent.paste(screen.getByLabelText('Mix name'), 'Car ride');
  await pressControl('Save name');

  expect(await readMixNames(services)).toEqual(['Car ride']);
});

test('deletes a mix after confirmation', async () => {
  const services = await openMixesWhilePlayingRain();
  await pressControl('Delete Bedtime');

  await pressControl('Delete mix');

  expect(await readMixNames(services)).toEqual([]);
});
