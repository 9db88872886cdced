import {AccessibilityInfo} from 'react-native';
import {buildTemperatureEntry} from '../factories';
import {recordCry} from '../recordCry';
import {advanceTime, pressControl, renderApp} from '../renderApp';

async function startCheckWithScreenReader() {
  const {services} = await renderApp();
  services.device.isScreenReaderEnabled = async () => true;
  await pressControl('Tap to listen');
  return services;
}

test('announces a recording before the microphone opens', async () => {
  const {recorder} = await startCheckWithScreenReader();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Listening…');
  expect(recorder.recordingCount).toBe(0);
});

test('records after the announcement', async () => {
  const {recorder} = await startCheckWithScreenReader();

  await advanceTime(1500);

  expect(recorder.recordingCount).toBe(1);
});

test('queues the cry result behind a fever warning', async () => {
  const {services} = await renderApp({entries: [buildTemperatureEntry({celsius: 38.2})]});

  await recordCry(services);

  const {calls} = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.slice(-2)).toEqual([
    [expect.stringContaining('Get medical help now'), {queue: true}],
    ['Possibly hungry', {queue: true}],
  ]);
});
