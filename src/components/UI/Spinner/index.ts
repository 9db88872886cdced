export {default} from './Spinner';
