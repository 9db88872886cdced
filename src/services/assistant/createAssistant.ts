import {AxiosError, isAxiosError} from 'axios';
import type {components} from '../../constants/apiSchema';
import {AssistantError} from '../../domain/assistant/errors';
import type {AssistantErrorCode} from '../../domain/assistant/types';
import {postQuestion} from './postQuestion';
import type {Assistant} from './types';

const ERROR_CODES_BY_SERVER_CODE = new Map<string | undefined, AssistantErrorCode>([
  ['throttled', 'throttled'],
  ['daily_cap_reached', 'dailyCapReached'],
  ['model_refused', 'refused'],
  ['model_timeout', 'timeout'],
]);

function getErrorCode(error: unknown): AssistantErrorCode {
  if (!isAxiosError<components['schemas']['Error'] | null>(error)) {
    return 'unavailable';
  }
  if (error.response) {
    return ERROR_CODES_BY_SERVER_CODE.get(error.response.data?.code) ?? 'unavailable';
  }
  return error.code === AxiosError.ECONNABORTED ? 'timeout' : 'offline';
}

export function createAssistant(): Assistant {
  return {
    async askQuestion(request) {
      try {
        return await postQuestion(request);
      } catch (error) {
        throw new AssistantError(getErrorCode(error), {cause: error});
      }
    },
  };
}
