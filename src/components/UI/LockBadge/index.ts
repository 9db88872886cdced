export {default} from './LockBadge';
