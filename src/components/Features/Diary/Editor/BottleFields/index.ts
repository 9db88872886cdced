export {default} from './BottleFields';
