import type {MonthKey} from '../diary/types';

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored formatVersion ${storedVersion} is newer than the supported ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}

export class UnreadableMonthError extends Error {
  readonly monthKey: MonthKey;

  constructor(monthKey: MonthKey) {
    super(`Refusing to overwrite month ${monthKey}, which could not be read`);
    this.name = 'UnreadableMonthError';
    this.monthKey = monthKey;
  }
}
