export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored formatVersion ${storedVersion} is newer than the supported ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}
