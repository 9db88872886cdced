export {default} from './AnalysisIndicator';
