export {default} from './QuickLogBar';
