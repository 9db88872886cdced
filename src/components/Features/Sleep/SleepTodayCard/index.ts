export {default} from './SleepTodayCard';
