export {default, type StepperAppearance} from './Stepper';
