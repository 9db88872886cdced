export {default} from './PremiumCard';
