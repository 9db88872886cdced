export {default} from './Button';
