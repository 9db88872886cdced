export {default} from './SheetPanel';
