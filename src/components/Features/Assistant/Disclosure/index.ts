export {default} from './Disclosure';
