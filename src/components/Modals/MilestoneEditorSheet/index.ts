export {default} from './MilestoneEditorSheet';
