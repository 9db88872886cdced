export {default} from './WeekPane';
