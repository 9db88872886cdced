export {default} from './LevelMeter';
