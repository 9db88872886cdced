export {default} from './DateField';
