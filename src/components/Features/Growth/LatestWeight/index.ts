export {default} from './LatestWeight';
