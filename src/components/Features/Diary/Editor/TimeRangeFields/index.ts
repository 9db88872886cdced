export {default} from './TimeRangeFields';
