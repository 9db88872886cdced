export {default} from './AssistantScreen';
