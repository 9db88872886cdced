export {default} from './PlanPicker';
