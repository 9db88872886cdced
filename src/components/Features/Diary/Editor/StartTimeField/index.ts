export {default} from './StartTimeField';
