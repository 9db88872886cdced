export {default} from './RecentFeverNotice';
