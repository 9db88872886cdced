import type {MemoryFiles} from '../../dev/services/createMemoryFiles';
import {photoFileNameSchema} from '../../src/domain/milestones/types';
import type {Photos, PickPhotoResult} from '../../src/services/photos/types';

/** Picked photos are named `photo-1.jpg`, `photo-2.jpg` and so on. */
export type FakePhotos = Photos & {pickOutcome: PickPhotoResult['status'] | 'failure'};

const PHOTO_DIRECTORY = '/photos/';

function getPhotoPath(fileName: string) {
  return `${PHOTO_DIRECTORY}${photoFileNameSchema.parse(fileName)}`;
}

export function createFakePhotos(files: MemoryFiles): FakePhotos {
  let pickCount = 0;
  const photos: FakePhotos = {
    pickOutcome: 'picked',
    async pickPhoto() {
      if (photos.pickOutcome === 'failure') {
        throw new Error('Injected picker failure');
      }
      if (photos.pickOutcome !== 'picked') {
        return {status: photos.pickOutcome};
      }
      pickCount += 1;
      const fileName = `photo-${pickCount}.jpg`;
      await photos.writePhoto(fileName, Uint8Array.of(0xff, 0xd8, pickCount));
      return {status: 'picked', fileName};
    },
    getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,
    listPhotoFileNames: async () =>
      [...files.contentsByPath.keys()]
        .filter(path => path.startsWith(PHOTO_DIRECTORY))
        .map(path => path.slice(PHOTO_DIRECTORY.length)),
    readPhoto: async fileName => files.readBytes(getPhotoPath(fileName)),
    writePhoto: async (fileName, bytes) => files.writeBytes(getPhotoPath(fileName), bytes),
    deletePhoto: async fileName => files.deleteFile(getPhotoPath(fileName)),
    async deleteAllPhotos() {
      await Promise.all((await photos.listPhotoFileNames()).map(photos.deletePhoto));
    },
    async deletePickerCache() {},
  };
  return photos;
}
