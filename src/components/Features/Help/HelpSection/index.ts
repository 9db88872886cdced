export {default} from './HelpSection';
