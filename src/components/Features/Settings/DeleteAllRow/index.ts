export {default} from './DeleteAllRow';
