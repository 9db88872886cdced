export {default} from './AchievementDetails';
