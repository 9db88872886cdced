export {default} from './LockedFooter';
