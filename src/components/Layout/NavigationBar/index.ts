export {default} from './NavigationBar';
