export {default} from './SplitView';
