export {default} from './ResultHeader';
