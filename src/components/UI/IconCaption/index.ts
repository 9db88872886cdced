export {default} from './IconCaption';
