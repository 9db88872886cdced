export {default} from './SourceList';
