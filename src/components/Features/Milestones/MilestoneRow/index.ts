export {default} from './MilestoneRow';
