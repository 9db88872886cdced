export {default} from './ListRow';
