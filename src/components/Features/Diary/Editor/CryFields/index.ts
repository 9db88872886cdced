export {default} from './CryFields';
