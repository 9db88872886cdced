export {default} from './Metric';
