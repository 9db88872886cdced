export {default} from './OptionTile';
