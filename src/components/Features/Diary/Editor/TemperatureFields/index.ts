export {default} from './TemperatureFields';
