export {default} from './Columns';
