export {default} from './DetailRow';
