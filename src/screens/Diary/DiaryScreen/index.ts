export {default} from './DiaryScreen';
