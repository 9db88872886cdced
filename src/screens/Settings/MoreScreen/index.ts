export {default} from './MoreScreen';
