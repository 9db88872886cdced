export {default} from './ErrorBoundary';
