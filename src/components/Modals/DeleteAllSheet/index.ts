export {default} from './DeleteAllSheet';
