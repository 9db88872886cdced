export {default} from './MilestonesScreen';
