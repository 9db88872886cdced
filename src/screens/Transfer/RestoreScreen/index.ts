export {default} from './RestoreScreen';
