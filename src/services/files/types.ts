/** Paths are plain file system paths, without a `file://` scheme. */
export interface Files {
  /** Returns a path in the temporary directory, which is emptied at launch. */
  createTemporaryPath(fileName: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Also resolves when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}
