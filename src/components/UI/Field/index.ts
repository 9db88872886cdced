export {default} from './Field';
