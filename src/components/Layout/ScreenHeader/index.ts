export {default} from './ScreenHeader';
