export {default} from './BabyChip';
