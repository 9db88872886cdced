export {default} from './WeekChartCard';
