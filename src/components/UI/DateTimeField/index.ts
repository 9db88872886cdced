export {default} from './DateTimeField';
