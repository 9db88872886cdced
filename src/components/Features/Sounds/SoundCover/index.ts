export {default} from './SoundCover';
