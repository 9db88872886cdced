import {exists, readFile, unlink} from '@dr.pogodin/react-native-fs';
import {createFiles} from './createFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

test('creates temporary paths in the cache directory', async () => {
  expect(await createFiles().createTemporaryPath('clip.wav')).toBe('/cache/temporary/clip.wav');
});

test('decodes the base64 content of a file', async () => {
  jest.mocked(readFile).mockResolvedValue('AID/');

  expect([...(await createFiles().readBytes('/cache/clip.wav'))]).toEqual([0, 128, 255]);
});

test('resolves when the file to delete is missing', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));

  await expect(createFiles().deleteFile('/cache/clip.wav')).resolves.toBeUndefined();
});

test('deletes the whole temporary directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await createFiles().deleteTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/temporary');
});
