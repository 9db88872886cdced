export {default} from './MixerPane';
