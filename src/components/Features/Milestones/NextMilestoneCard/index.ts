export {default} from './NextMilestoneCard';
