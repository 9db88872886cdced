export {default} from './DiscardGuard';
