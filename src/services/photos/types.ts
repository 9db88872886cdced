export type PhotoSource = 'library' | 'camera';

export type PickPhotoResult =
  | {status: 'picked'; fileName: string}
  | {status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable'};

/** The app's private photo directory. Every `fileName` must match `photoFileNameSchema`. */
export interface Photos {
  /** Opens the system picker and stores a downscaled copy without location data. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** Returns a URI for an `Image` source. It is valid for this launch only. */
  getPhotoUri(fileName: string): string;
  listPhotoFileNames(): Promise<string[]>;
  /** Rejects when the file does not exist. */
  readPhoto(fileName: string): Promise<Uint8Array>;
  writePhoto(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Also resolves when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** Deletes the copies that the picker leaves when the process is killed during `pickPhoto`. */
  deletePickerCache(): Promise<void>;
}
