export {default} from './TimerBanner';
