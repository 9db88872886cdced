export {default} from './ElapsedTimeChip';
