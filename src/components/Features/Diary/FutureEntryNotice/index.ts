export {default} from './FutureEntryNotice';
