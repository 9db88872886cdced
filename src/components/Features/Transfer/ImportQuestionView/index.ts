export {default} from './ImportQuestionView';
