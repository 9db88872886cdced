export {default} from './CorpusCreditList';
