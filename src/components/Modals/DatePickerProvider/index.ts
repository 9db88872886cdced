export {default} from './DatePickerProvider';
