export {default} from './PhoneReader';
