export {default} from './SegmentedControl';
