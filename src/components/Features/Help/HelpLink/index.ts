export {default} from './HelpLink';
