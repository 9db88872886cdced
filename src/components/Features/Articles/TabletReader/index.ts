export {default} from './TabletReader';
