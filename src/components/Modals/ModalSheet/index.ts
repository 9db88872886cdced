export {default} from './ModalSheet';
