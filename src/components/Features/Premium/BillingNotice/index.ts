export {default} from './BillingNotice';
