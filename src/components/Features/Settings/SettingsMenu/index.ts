export {default} from './SettingsMenu';
