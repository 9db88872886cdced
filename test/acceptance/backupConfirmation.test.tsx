import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';

/** Android reports a dismissal whether or not the user saved the file. */
async function shareBackupOnAndroid() {
  const {services} = await renderApp();
  services.sharing.isDismissalReliable = false;
  services.sharing.outcome = 'dismissed';
  await pressControl('More', 'tab');
  await pressControl(/^Import and backup/);
  await pressControl('Save a backup');
}

test('records no backup without a confirmation', async () => {
  await shareBackupOnAndroid();

  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('records the backup that the user confirms', async () => {
  await shareBackupOnAndroid();

  await pressControl('Yes');

  expect(screen.getByText('Today, 0 entries')).toBeOnTheScreen();
});
