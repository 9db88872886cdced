export {default} from './IconCircle';
