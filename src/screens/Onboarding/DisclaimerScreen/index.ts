export {default} from './DisclaimerScreen';
