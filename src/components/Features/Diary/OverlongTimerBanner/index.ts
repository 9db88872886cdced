export {default} from './OverlongTimerBanner';
