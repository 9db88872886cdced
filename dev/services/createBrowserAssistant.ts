import {AssistantError} from '../../src/domain/assistant/errors';
import {apiClient} from '../../src/services/api/apiClient';
import {createAssistant} from '../../src/services/assistant/createAssistant';
import type {Assistant} from '../../src/services/assistant/types';
import {assistantFault} from '../controls/assistantControls';
import {DEVELOPMENT_SERVER_PORT, SERVER_PORT_KEY} from '../serverPort';

/** The real client, connected to the development server, with the control panel's faults. */
export function createBrowserAssistant(): Assistant {
  const port = localStorage.getItem(SERVER_PORT_KEY) ?? DEVELOPMENT_SERVER_PORT;
  apiClient.defaults.baseURL = `http://${location.hostname}:${port}`;
  const assistant = createAssistant();
  return {
    async askQuestion(request) {
      const fault = assistantFault.getValue();
      if (fault !== 'none') {
        throw new AssistantError(fault);
      }
      return assistant.askQuestion(request);
    },
  };
}
