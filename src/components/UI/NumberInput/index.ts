export {default} from './NumberInput';
