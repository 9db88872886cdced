export {default} from './MilestoneSummary';
