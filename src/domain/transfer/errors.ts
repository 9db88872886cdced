export type TransferErrorCode =
  | 'tooLarge'
  | 'emptyFile'
  | 'unknownFormat'
  | 'isBackup'
  | 'notBackup'
  | 'corruptArchive'
  | 'newerVersion';

/** The refusal of a whole file. `code` selects the message that the user sees. */
export class TransferError extends Error {
  readonly code: TransferErrorCode;

  constructor(code: TransferErrorCode, message: string) {
    super(message);
    this.name = 'TransferError';
    this.code = code;
  }
}

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new TransferError(
      'tooLarge',
      `Expected at most ${maxByteCount} bytes, received ${byteCount}`,
    );
  }
}
