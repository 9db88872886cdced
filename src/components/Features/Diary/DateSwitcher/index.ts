export {default} from './DateSwitcher';
