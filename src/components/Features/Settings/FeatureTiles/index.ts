export {default} from './FeatureTiles';
