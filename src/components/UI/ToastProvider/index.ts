export {default} from './ToastProvider';
