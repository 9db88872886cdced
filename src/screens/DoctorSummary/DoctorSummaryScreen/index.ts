export {default} from './DoctorSummaryScreen';
