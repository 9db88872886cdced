export {default} from './SoundsScreen';
