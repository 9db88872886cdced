export {default} from './AssistantBubble';
