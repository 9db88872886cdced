export {default} from './TemperatureScale';
