export {default} from './AsleepPane';
