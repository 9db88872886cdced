export {default} from './MixerActions';
