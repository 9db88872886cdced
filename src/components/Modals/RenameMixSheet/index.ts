export {default} from './RenameMixSheet';
