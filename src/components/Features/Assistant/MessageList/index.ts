export {default} from './MessageList';
