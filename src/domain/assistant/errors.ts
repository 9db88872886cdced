import type {AssistantErrorCode} from './types';

export class AssistantError extends Error {
  readonly code: AssistantErrorCode;

  constructor(code: AssistantErrorCode, options?: ErrorOptions) {
    super(`Assistant request failed with code ${code}`, options);
    this.name = 'AssistantError';
    this.code = code;
  }
}
