export {default} from './ProgressView';
