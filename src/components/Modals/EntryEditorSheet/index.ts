export {default} from './EntryEditorSheet';
