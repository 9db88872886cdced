export {default} from './FieldRow';
