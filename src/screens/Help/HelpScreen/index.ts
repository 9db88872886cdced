export {default} from './HelpScreen';
