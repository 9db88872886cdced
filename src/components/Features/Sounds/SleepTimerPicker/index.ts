export {default} from './SleepTimerPicker';
