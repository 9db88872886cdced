export {default} from './NumberField';
