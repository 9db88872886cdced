export {default} from './NoResultView';
