export {default} from './MixerControls';
