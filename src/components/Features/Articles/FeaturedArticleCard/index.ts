export {default} from './FeaturedArticleCard';
