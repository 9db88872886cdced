export {default} from './SleepTimerBanner';
