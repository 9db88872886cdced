export {default} from './BabySwitcherSheet';
