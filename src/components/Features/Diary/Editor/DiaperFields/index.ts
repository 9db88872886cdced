export {default} from './DiaperFields';
