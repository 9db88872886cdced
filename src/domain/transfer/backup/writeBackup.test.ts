import {strFromU8, unzipSync} from 'fflate';
import {buildOnboardedState} from '../../../../dev/sampleData/buildOnboardedState';
import {buildBaby} from '../../../../test/factories';
import {writeBackup} from './writeBackup';

test('writes neither the entitlement nor a consent', async () => {
  const state = buildOnboardedState(buildBaby(), {settings: {trackingConsent: 'granted'}});

  const bytes = await writeBackup({state, entriesByMonth: {}, photos: new Map(), now: new Date()});

  expect(strFromU8(unzipSync(bytes)['records.json'])).not.toMatch(/entitlement|premium|consent/i);
});
