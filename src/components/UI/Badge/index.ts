export {default} from './Badge';
