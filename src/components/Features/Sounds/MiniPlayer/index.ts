export {default} from './MiniPlayer';
