export {default} from './BabyDetailsScreen';
