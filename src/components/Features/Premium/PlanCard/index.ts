export {default} from './PlanCard';
