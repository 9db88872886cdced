export {default} from './WakeTimePrompt';
