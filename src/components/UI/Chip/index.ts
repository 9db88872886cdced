export {default} from './Chip';
