export {default} from './BabyDetailsFields';
