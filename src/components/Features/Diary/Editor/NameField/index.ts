export {default} from './NameField';
