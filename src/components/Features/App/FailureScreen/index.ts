export {default} from './FailureScreen';
