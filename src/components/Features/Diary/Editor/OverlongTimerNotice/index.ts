export {default} from './OverlongTimerNotice';
