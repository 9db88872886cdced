export {default} from './DaySummaryCard';
