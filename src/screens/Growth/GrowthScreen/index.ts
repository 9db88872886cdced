export {default} from './GrowthScreen';
