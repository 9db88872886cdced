export {default} from './SideChips';
