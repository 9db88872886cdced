export {default} from './ImportSummary';
