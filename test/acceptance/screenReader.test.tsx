import {AccessibilityInfo} from 'react-native';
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
