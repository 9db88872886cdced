export {default} from './Illustration';
