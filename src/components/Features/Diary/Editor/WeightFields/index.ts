export {default} from './WeightFields';
