export {default} from './MilestonePhoto';
