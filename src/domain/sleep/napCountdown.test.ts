import {buildBaby} from '../../../test/factories';
import {getSleepGuideline} from './guideline';
import {getNapCountdown} from './napCountdown';

const wakeTime = new Date('2027-01-14T13:00');
const guideline = getSleepGuideline(buildBaby(), wakeTime);

afterEach(() => setTimeZone('UTC'));

test.each([
  ['12:30', 'tooEarly', 60],
  ['13:30', 'tooEarly', 30],
  ['13:59:59', 'tooEarly', 1],
  ['14:00', 'windowOpen', 60],
  ['14:59:59', 'windowOpen', 1],
  ['15:00:01', 'pastWindow', 1],
  ['15:12', 'pastWindow', 12],
])('after waking at 13:00, the phase at %s is %s with %i minutes', (time, phase, minutes) => {
  const countdown = getNapCountdown(wakeTime, guideline, new Date(`2027-01-14T${time}`));

  expect(countdown).toMatchObject({phase, minutes});
});

test('counts real minutes across a daylight-saving change', () => {
  setTimeZone('Europe/Berlin');

  const countdown = getNapCountdown(
    new Date('2027-03-28T01:45'),
    guideline,
    new Date('2027-03-28T03:15'),
  );

  expect(countdown).toMatchObject({phase: 'tooEarly', minutes: 30});
});
