export {default} from './WakeTimeForm';
