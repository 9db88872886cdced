export {default} from './ArticleRow';
