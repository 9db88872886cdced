export {default} from './TransferScreen';
