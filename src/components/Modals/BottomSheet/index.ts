export {default} from './BottomSheet';
