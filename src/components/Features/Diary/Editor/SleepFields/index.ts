export {default} from './SleepFields';
