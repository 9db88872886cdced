import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {type Asset, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {photoFileNameSchema} from '../../domain/milestones/types';
import type {Files} from '../files/types';
import type {Photos, PhotoSource, PickPhotoResult} from './types';

const MAX_SIDE_PIXELS = 1600;
const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

// A quality below 1 makes the picker re-encode every image, which drops its GPS metadata.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
} as const;

/** The iOS picker does not check the permission: after a refusal it shows a black viewfinder. */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

/** When re-encoding fails, Android returns the original file, with its metadata and its own size. */
function getReencodedPath({uri, width = 0, height = 0}: Asset): string {
  const longSidePixels = Math.max(width, height);
  if (!uri || longSidePixels <= 0 || longSidePixels > MAX_SIDE_PIXELS) {
    throw new Error(
      `Expected a re-encoded image of at most ${MAX_SIDE_PIXELS} px, received ${width}x${height}`,
    );
  }
  return decodeURI(uri.replace('file://', ''));
}

export function createPhotos(files: Files): Photos {
  const photoDirectory = `${DocumentDirectoryPath}/photos`;

  function getPhotoPath(fileName: string): string {
    return `${photoDirectory}/${photoFileNameSchema.parse(fileName)}`;
  }

  function createPhotoDirectory(): Promise<void> {
    return mkdir(photoDirectory, {NSURLIsExcludedFromBackupKey: true});
  }

  /** Android also leaves an unprocessed copy of each library photo, which the result does not name. */
  async function deletePickerCache(): Promise<void> {
    const fileNames = await readdir(CachesDirectoryPath);
    await Promise.all(
      fileNames
        .filter(fileName => fileName.startsWith(ANDROID_PICKER_FILE_PREFIX))
        .map(fileName => files.deleteFile(`${CachesDirectoryPath}/${fileName}`)),
    );
  }

  async function pickPhoto(source: PhotoSource): Promise<PickPhotoResult> {
    if (source === 'camera' && (await isCameraBlocked())) {
      return {status: 'permissionDenied'};
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'camera_unavailable') {
      return {status: 'cameraUnavailable'};
    }
    if (!assets?.length) {
      throw new Error(`The picker returned no asset: errorCode ${errorCode}, ${errorMessage}`);
    }

    const pickedPath = getReencodedPath(assets[0]);
    // The picker names its file after a random UUID.
    const fileName = pickedPath
      .slice(pickedPath.lastIndexOf('/') + 1)
      .replace(ANDROID_PICKER_FILE_PREFIX, '');
    await createPhotoDirectory();
    await moveFile(pickedPath, getPhotoPath(fileName));
    return {status: 'picked', fileName};
  }

  return {
    pickPhoto: source => pickPhoto(source).finally(deletePickerCache),
    getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,
    async listPhotoFileNames() {
      await createPhotoDirectory();
      return readdir(photoDirectory);
    },
    readPhoto: async fileName => files.readBytes(getPhotoPath(fileName)),
    async writePhoto(fileName, bytes) {
      await createPhotoDirectory();
      await files.writeBytes(getPhotoPath(fileName), bytes);
    },
    deletePhoto: async fileName => files.deleteFile(getPhotoPath(fileName)),
    async deleteAllPhotos() {
      await files.deleteFile(photoDirectory);
      await deletePickerCache();
    },
    deletePickerCache,
  };
}
