export {default} from './DeleteEntryConfirmation';
