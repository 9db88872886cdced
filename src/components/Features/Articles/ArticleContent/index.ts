export {default} from './ArticleContent';
