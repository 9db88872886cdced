export {default} from './FieldBox';
