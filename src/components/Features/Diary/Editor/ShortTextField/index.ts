export {default} from './ShortTextField';
