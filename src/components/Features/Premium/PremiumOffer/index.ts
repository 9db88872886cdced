export {default} from './PremiumOffer';
