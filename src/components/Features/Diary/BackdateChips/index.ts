export {default} from './BackdateChips';
