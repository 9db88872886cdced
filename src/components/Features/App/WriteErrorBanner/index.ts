export {default} from './WriteErrorBanner';
