export {default} from './ChipGroup';
