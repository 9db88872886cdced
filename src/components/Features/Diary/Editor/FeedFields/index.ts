export {default} from './FeedFields';
