export {default} from './WeekCharts';
