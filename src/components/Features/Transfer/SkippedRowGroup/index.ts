export {default} from './SkippedRowGroup';
