export {default} from './EntryIcon';
export {entryIcons} from './entryIcons';
