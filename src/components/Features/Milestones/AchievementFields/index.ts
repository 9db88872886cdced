export {default} from './AchievementFields';
