export {default} from './Touchable';
