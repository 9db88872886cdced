import type {EntryError} from '../diary/validateEntry';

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

export type SkipReason =
  | EntryError
  | 'alreadyInDiary'
  | 'otherBaby'
  | 'unsupportedType'
  | 'unfinishedSleep'
  | 'malformedRow'
  | 'unreadableTime'
  | 'ambiguousDate'
  | 'unreadableValue'
  | 'unitMissing'
  | 'weightMissing';

/** The refusal of one CSV row. `value` is the offending cell. */
export class RowError extends Error {
  readonly reason: SkipReason;
  readonly value: string;

  constructor(reason: SkipReason, value = '') {
    super(`Cannot import the row: ${reason}, value "${value}"`);
    this.name = 'RowError';
    this.reason = reason;
    this.value = value;
  }
}

export function rejectRow(reason: SkipReason, value?: string): never {
  throw new RowError(reason, value);
}
