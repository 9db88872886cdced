export {default} from './TimelineRow';
