export {default} from './ElapsedTimeRow';
