export {default} from './PumpingFields';
