export {default} from './TemperatureNotice';
