export {default} from './MixerSheet';
