export {default} from './MixList';
