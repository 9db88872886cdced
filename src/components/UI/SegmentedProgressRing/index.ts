export {default} from './SegmentedProgressRing';
