export {default} from './SuggestionRow';
