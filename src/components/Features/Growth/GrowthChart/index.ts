export {default} from './GrowthChart';
