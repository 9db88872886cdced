export {default} from './HourAxis';
