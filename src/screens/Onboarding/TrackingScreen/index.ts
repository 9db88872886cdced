export {default} from './TrackingScreen';
