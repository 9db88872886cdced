export {default} from './PhotoField';
