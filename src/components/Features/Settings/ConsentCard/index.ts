export {default} from './ConsentCard';
