export {default} from './DiaperKindTiles';
