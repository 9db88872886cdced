export {default} from './DayPane';
