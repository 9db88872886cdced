export {default} from './WakeWindowGauge';
