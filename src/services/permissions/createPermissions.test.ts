import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import {createPermissions} from './createPermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('maps the microphone result %s to %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValue(result);

  expect(await createPermissions().requestMicrophone()).toBe(expected);
});

test("follows the system's tracking answer on iOS", async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await createPermissions().requestTracking()).toBe(false);
});

test('needs no system tracking permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(request).mockResolvedValue('unavailable');

  expect(await createPermissions().requestTracking()).toBe(true);
});
