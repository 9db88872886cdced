export {default} from './DayTimeline';
