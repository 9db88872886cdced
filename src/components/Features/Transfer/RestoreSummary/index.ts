export {default} from './RestoreSummary';
