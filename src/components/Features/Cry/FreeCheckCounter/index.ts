export {default} from './FreeCheckCounter';
