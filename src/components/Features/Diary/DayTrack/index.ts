export {default} from './DayTrack';
