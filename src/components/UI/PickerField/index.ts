export {default} from './PickerField';
