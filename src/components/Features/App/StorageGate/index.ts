export {default} from './StorageGate';
