export {default} from './ArticleActionButton';
