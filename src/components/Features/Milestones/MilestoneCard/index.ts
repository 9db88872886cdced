export {default} from './MilestoneCard';
