export {default} from './MessageInput';
