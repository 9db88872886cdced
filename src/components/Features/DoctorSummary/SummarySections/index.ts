export {default} from './SummarySections';
