export {default} from './SleepScreen';
