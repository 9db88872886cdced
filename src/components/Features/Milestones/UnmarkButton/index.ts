export {default} from './UnmarkButton';
