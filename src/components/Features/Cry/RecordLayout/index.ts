export {default} from './RecordLayout';
