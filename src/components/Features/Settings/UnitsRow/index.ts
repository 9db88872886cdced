export {default} from './UnitsRow';
