export {default} from './ImportScreen';
