export {default} from './PrivacyScreen';
