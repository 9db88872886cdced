export interface FilePicker {
  /**
   * Opens the system file picker and resolves to the file's content, or to null on cancellation.
   * A file larger than `maxByteCount` is not read: it rejects with the `TransferError` `tooLarge`.
   */
  pickFile(maxByteCount: number): Promise<Uint8Array | null>;
}
