export {default} from './ActiveSubscription';
