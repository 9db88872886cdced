import {mkdir, moveFile, readdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {createMemoryFiles} from '../../../dev/services/createMemoryFiles';
import {createPhotos} from './createPhotos';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ANDROID_ASSET = {
  uri: 'file:///cache/rn_image_picker_lib_temp_a1-b2.jpg',
  width: 1600,
  height: 1200,
};

function createAdapter() {
  const files = createMemoryFiles();
  return {photos: createPhotos(files), deleteFile: jest.spyOn(files, 'deleteFile')};
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(readdir).mockResolvedValue([]);
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [ANDROID_ASSET]});
});

test('moves the picked file into the photo directory', async () => {
  const result = await createAdapter().photos.pickPhoto('library');

  expect(result).toEqual({status: 'picked', fileName: 'a1-b2.jpg'});
  expect(moveFile).toHaveBeenCalledWith(
    '/cache/rn_image_picker_lib_temp_a1-b2.jpg',
    '/documents/photos/a1-b2.jpg',
  );
});

test('asks the picker to re-encode, which drops location data', async () => {
  await createAdapter().photos.pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    quality: 0.8,
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('excludes the photo directory from iCloud backup', async () => {
  await createAdapter().photos.pickPhoto('library');

  expect(mkdir).toHaveBeenCalledWith('/documents/photos', {NSURLIsExcludedFromBackupKey: true});
});

test.each([
  [4032, 3024],
  [-1, -1],
])(
  'rejects the %i x %i original that Android returns when re-encoding fails',
  async (width, height) => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({assets: [{...ANDROID_ASSET, width, height}]});

    await expect(createAdapter().photos.pickPhoto('library')).rejects.toThrow('re-encoded');
    expect(moveFile).not.toHaveBeenCalled();
  },
);

test('deletes the unprocessed copy that Android leaves in the cache', async () => {
  const {photos, deleteFile} = createAdapter();
  jest.mocked(readdir).mockResolvedValue(['rn_image_picker_lib_temp_c3.jpg', 'temporary']);

  await photos.pickPhoto('library');

  expect(deleteFile.mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_c3.jpg']]);
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
] as const)('maps the camera response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await createAdapter().photos.pickPhoto('camera')).toEqual({status});
});

test('rejects when the picker resolves with another error', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({errorCode: 'others', errorMessage: 'No activity'});

  await expect(createAdapter().photos.pickPhoto('library')).rejects.toThrow('No activity');
});

test('does not open a camera that iOS has blocked', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await createAdapter().photos.pickPhoto('camera')).toEqual({status: 'permissionDenied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('reads the bytes that it wrote', async () => {
  const {photos} = createAdapter();

  await photos.writePhoto('a.jpg', Uint8Array.of(1, 2));

  expect(await photos.readPhoto('a.jpg')).toEqual(Uint8Array.of(1, 2));
});

test.each(['../a.jpg', 'nested/a.jpg', '..', ''])('refuses the file name "%s"', async fileName => {
  await expect(createAdapter().photos.writePhoto(fileName, Uint8Array.of(1))).rejects.toThrow(
    'must match pattern',
  );
});

test('deletes the whole photo directory', async () => {
  const {photos, deleteFile} = createAdapter();

  await photos.deleteAllPhotos();

  expect(deleteFile).toHaveBeenCalledWith('/documents/photos');
});
