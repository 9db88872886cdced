export {default} from './AddEntrySheet';
