export {default} from './EmergencyNotice';
