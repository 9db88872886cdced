export {default} from './Toast';
