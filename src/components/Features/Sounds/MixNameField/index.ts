export {default} from './MixNameField';
