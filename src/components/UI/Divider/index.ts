export {default} from './Divider';
