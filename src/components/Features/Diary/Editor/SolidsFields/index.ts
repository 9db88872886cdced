export {default} from './SolidsFields';
