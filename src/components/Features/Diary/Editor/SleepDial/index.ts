export {default} from './SleepDial';
