export {default} from './TextField';
