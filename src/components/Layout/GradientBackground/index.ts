export {default} from './GradientBackground';
