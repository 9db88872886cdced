export {default} from './SoundTile';
