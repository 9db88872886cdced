export {default} from './QuickFeedTiles';
