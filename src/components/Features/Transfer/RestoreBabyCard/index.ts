export {default} from './RestoreBabyCard';
