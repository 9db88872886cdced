export {default} from './ArticlesScreen';
