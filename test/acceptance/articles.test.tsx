import {act, screen} from '@testing-library/react-native';
import {ARTICLES} from '../../src/domain/articles/articles';
import {createPremiumServices} from '../fakes/createPremiumServices';
import {pressControl, renderApp, type RenderOptions} from '../renderApp';

async function renderArticles(options?: RenderOptions) {
  const {services} = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl(/^Articles/);
  return services;
}

test('lists every article once', async () => {
  await renderArticles({services: createPremiumServices()});

  expect(ARTICLES.flatMap(({title}) => screen.getAllByText(title))).toHaveLength(16);
});

test('a topic filter hides the other topics', async () => {
  await renderArticles();

  await pressControl('Colic', 'radio');

  expect(screen.getByText('Is it colic?')).toBeOnTheScreen();
  expect(screen.queryByText('Early signs of hunger')).toBeNull();
});

test('a free user reads a free article', async () => {
  await renderArticles();

  await pressControl(/Early signs of hunger/);

  expect(screen.getByRole('heading', {name: 'Knowing when to stop'})).toBeOnTheScreen();
});

test('a locked article opens the paywall', async () => {
  await renderArticles();

  await pressControl('Is it colic?, 2 min read, locked');

  expect(screen.getByRole('heading', {name: 'Hushlet Premium'})).toBeOnTheScreen();
});

test('expiry locks an open premium article', async () => {
  const {billing} = await renderArticles({services: createPremiumServices()});
  await pressControl(/Is it colic/);
  expect(screen.getByText('How long it lasts')).toBeOnTheScreen();

  await act(async () => billing.setState('expired'));

  expect(screen.queryByText('How long it lasts')).toBeNull();
});

test('a source opens in the browser', async () => {
  const {device} = await renderArticles();
  await pressControl(/Early signs of hunger/);

  await pressControl(/How often babies feed/, 'link');

  expect(device.openedUrls).toEqual([
    'https://medlineplus.gov/ency/patientinstructions/000712.htm',
  ]);
});

test("an article's button opens its tab", async () => {
  await renderArticles();
  await pressControl(/Wake windows, made simple/);

  await pressControl("See Mila's next nap");

  expect(screen.getByRole('tab', {name: 'Sleep'})).toBeSelected();
});
