export {default} from './DisclaimerFooter';
