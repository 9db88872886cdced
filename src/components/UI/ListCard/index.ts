export {default} from './ListCard';
