export {default} from './FileProgress';
