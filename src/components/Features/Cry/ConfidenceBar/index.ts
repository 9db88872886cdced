export {default} from './ConfidenceBar';
