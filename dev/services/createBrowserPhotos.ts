import {fromByteArray, toByteArray} from 'base64-js';
import type {Photos, PickPhotoResult} from '../../src/services/photos/types';
import {photoPicker} from '../controls/photoControls';
import {openFileDialog} from './openFileDialog';

const KEY_PREFIX = 'photo.';
// Half the size of a phone's copy, because localStorage holds about 5 MB.
const MAX_SIDE_PIXELS = 800;

async function encodeDownscaledJpeg(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
  return new Uint8Array(await blob.arrayBuffer());
}

async function listPhotoFileNames(): Promise<string[]> {
  return Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

async function readPhoto(fileName: string): Promise<Uint8Array> {
  const base64 = localStorage.getItem(KEY_PREFIX + fileName);
  if (base64 === null) {
    throw new Error(`ENOENT: no such photo ${fileName}`);
  }
  return toByteArray(base64);
}

async function writePhoto(fileName: string, bytes: Uint8Array): Promise<void> {
  localStorage.setItem(KEY_PREFIX + fileName, fromByteArray(bytes));
}

async function deletePhoto(fileName: string): Promise<void> {
  localStorage.removeItem(KEY_PREFIX + fileName);
}

async function pickPhoto(): Promise<PickPhotoResult> {
  switch (photoPicker.getValue()) {
    case 'permission denied':
      return {status: 'permissionDenied'};
    case 'no camera':
      return {status: 'cameraUnavailable'};
    case 'failure':
      throw new Error('Injected picker failure');
  }
  const file = await openFileDialog('image/*');
  if (!file) {
    return {status: 'cancelled'};
  }
  const fileName = `${crypto.randomUUID()}.jpg`;
  await writePhoto(fileName, await encodeDownscaledJpeg(file));
  return {status: 'picked', fileName};
}

export function createBrowserPhotos(): Photos {
  return {
    pickPhoto,
    getPhotoUri: fileName =>
      `data:image/jpeg;base64,${localStorage.getItem(KEY_PREFIX + fileName) ?? ''}`,
    listPhotoFileNames,
    readPhoto,
    writePhoto,
    deletePhoto,
    async deleteAllPhotos() {
      await Promise.all((await listPhotoFileNames()).map(deletePhoto));
    },
    async deletePickerCache() {},
  };
}
