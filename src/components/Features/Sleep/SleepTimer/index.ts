export {default} from './SleepTimer';
