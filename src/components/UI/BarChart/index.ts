export {default} from './BarChart';
