export {default} from './SwitchRow';
