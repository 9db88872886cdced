export {default} from './GrowthPlot';
