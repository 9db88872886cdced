export {default} from './RunningSleepDial';
