export {default} from './AwakePane';
