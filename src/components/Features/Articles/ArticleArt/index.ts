export {default} from './ArticleArt';
