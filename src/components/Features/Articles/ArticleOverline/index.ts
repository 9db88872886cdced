export {default} from './ArticleOverline';
