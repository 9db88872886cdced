import {screen} from '@testing-library/react-native';
import {buildBaby, buildFeedEntry} from '../factories';
import {pressControl, renderApp, type RenderOptions} from '../renderApp';

const twins = {babies: [buildBaby(), buildBaby({id: 'twin', name: 'Noah'})]};

async function openSwitcher(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await pressControl(/Switch or add a baby/);
  return app;
}

test('adds a baby and makes it the active one', async () => {
  const {services, user} = await openSwitcher();
  await pressControl('Add a baby');
  await user.paste(screen.getByLabelText('Name'), 'Noah');
  services.datePicker.answers.push('2026-11-02T12:00');
  await pressControl(/^Birth date/);

  await pressControl('Save');

  expect(screen.getByText('What is Noah telling you?')).toBeOnTheScreen();
});

test('adds a twin without choosing the birth date again', async () => {
  const {user} = await openSwitcher();
  await pressControl('Add a baby');
  await user.paste(screen.getByLabelText('Name'), 'Noah');

  await pressControl('Save');

  expect(screen.getByRole('button', {name: /^Noah, 10 weeks/})).toBeOnTheScreen();
});

test("does not offer one twin's Undo after a switch to the other", async () => {
  await renderApp({state: twins});
  await pressControl('Diary', 'tab');
  await pressControl('Start sleep');
  await pressControl(/Switch or add a baby/);

  await pressControl(/Noah/, 'radio');

  expect(screen.queryByText('Undo')).toBeNull();
});

test("shows the other twin's own diary after a switch", async () => {
  const entries = [
    buildFeedEntry({startAt: '2027-01-14T14:00'}),
    buildFeedEntry({startAt: '2027-01-14T12:20', babyId: 'twin'}),
  ];
  await openSwitcher({state: twins, entries});

  await pressControl(/Noah/, 'radio');

  expect(screen.getByRole('button', {name: /Last feed/})).toHaveTextContent(/2 h/);
});

test('removes a baby after a confirmation', async () => {
  await openSwitcher({state: twins});
  await pressControl('Edit the profile of Mila');
  await pressControl('Remove this baby');

  await pressControl('Remove and erase');

  expect(screen.getByText('What is Noah telling you?')).toBeOnTheScreen();
});

test('does not offer to remove the only baby', async () => {
  await openSwitcher();

  await pressControl('Edit the profile of Mila');

  expect(screen.getByText('Baby profile')).toBeOnTheScreen();
  expect(screen.queryByText('Remove this baby')).toBeNull();
});

test('asks before it discards an edited profile', async () => {
  const {user} = await openSwitcher();
  await pressControl('Edit the profile of Mila');
  await user.paste(screen.getByLabelText('Name'), 'Milena');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
