export {default} from './ConcentricCircles';
