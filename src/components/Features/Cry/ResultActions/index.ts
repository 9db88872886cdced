export {default} from './ResultActions';
