export {default} from './SoundCatalogue';
