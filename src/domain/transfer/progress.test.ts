import {createProgressReporter} from './progress';

beforeEach(() => jest.useFakeTimers());

test('reports nothing for a short task', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(onProgress);

  await reportProgress(0.1);
  await reportProgress(0.9);

  expect(onProgress).not.toHaveBeenCalled();
});

test('suspends a long task until the event loop has run', async () => {
  const events: string[] = [];
  const reportProgress = createProgressReporter(fraction => {
    setTimeout(() => events.push(`rendered ${fraction}`), 0);
  });
  await reportProgress(0.1);
  jest.advanceTimersByTime(100);

  reportProgress(0.5).then(() => events.push('resumed'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['rendered 0.5', 'resumed']);
});
