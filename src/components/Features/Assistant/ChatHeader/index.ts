export {default} from './ChatHeader';
