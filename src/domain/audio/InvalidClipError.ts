export type InvalidClipCode = 'corrupt' | 'tooShort' | 'tooLong';

/** The recording cannot be analysed. */
export class InvalidClipError extends Error {
  readonly code: InvalidClipCode;

  constructor(code: InvalidClipCode, message: string) {
    super(message);
    this.name = 'InvalidClipError';
    this.code = code;
  }
}
