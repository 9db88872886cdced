export {default} from './BreastfeedingTimer';
