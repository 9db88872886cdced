export {default} from './QuickLogSheet';
