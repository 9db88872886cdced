import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';

async function renderAbout() {
  const {services} = await renderApp();
  await pressControl('More', 'tab');
  await pressControl(/^About/);
  return services;
}

test('shows the disclaimer', async () => {
  await renderAbout();

  expect(screen.getByText(/^Hushlet is not a medical device/)).toBeOnTheScreen();
});

test.each([
  ['How the cry check works', 'It weighs three clues'],
  ['Where our guidance comes from', 'World Health Organization, 2019'],
  ['Privacy policy', 'When you ask the assistant'],
  ['Terms of use', 'Your subscription'],
  ['Data credits', 'Donate-a-cry corpus'],
])('opens "%s"', async (title, expectedText) => {
  await renderAbout();

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the full notice of the SoundFont', async () => {
  await renderAbout();
  await pressControl('Open-source licences');

  await pressControl(/MuseScore General SoundFont/);

  expect(screen.getByText(/Frank Wen.*Permission is hereby granted/s)).toBeOnTheScreen();
});

test('reports a link that cannot be opened', async () => {
  const {device} = await renderAbout();
  jest.spyOn(device, 'openUrl').mockRejectedValue(new Error('No activity handles the URL'));
  await pressControl('Data credits');

  await pressControl(/ESC-10/, 'link');

  expect(screen.getByText(/We couldn't open that link/)).toBeOnTheScreen();
});
