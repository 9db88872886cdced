export {default} from './ArticleReaderScreen';
