export {default} from './MixerLayerRow';
