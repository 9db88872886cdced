export {default} from './EntryEditor';
