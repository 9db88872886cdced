export {default} from './BenefitList';
