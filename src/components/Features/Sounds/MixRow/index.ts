export {default} from './MixRow';
