export {default} from './PaywallScreen';
