export {default} from './SuggestionList';
