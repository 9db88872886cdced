export {default} from './SleepPatternChart';
