export {default} from './StepIndicator';
