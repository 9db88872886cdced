export {default} from './Screen';
