export {default} from './SleepStatusPane';
