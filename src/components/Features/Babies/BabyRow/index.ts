export {default} from './BabyRow';
