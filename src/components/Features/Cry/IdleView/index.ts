export {default} from './IdleView';
