export {default} from './GuidelineCard';
