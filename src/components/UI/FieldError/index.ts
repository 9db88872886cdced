export {default} from './FieldError';
