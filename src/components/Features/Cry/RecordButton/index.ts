export {default} from './RecordButton';
