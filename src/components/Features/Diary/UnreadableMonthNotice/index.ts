export {default} from './UnreadableMonthNotice';
