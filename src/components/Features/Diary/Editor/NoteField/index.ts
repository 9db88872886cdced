export {default} from './NoteField';
