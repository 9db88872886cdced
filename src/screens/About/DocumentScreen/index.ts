export {default} from './DocumentScreen';
