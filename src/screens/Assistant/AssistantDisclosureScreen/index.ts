export {default} from './AssistantDisclosureScreen';
