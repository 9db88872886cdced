export {default} from './FeedTimerBanner';
