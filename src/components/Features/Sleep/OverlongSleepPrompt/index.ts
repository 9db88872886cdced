export {default} from './OverlongSleepPrompt';
