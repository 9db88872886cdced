export {default} from './FormScrollView';
