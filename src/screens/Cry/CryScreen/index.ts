export {default} from './CryScreen';
