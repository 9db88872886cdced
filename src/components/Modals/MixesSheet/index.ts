export {default} from './MixesSheet';
