export {default} from './StartTimeChips';
