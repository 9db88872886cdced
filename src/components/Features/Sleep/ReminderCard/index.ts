export {default} from './ReminderCard';
