export {default} from './FeatureTile';
