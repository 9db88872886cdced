export {default} from './CryResultScreen';
