export {default} from './BabyProfileScreen';
