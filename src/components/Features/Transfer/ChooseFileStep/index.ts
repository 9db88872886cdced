export {default} from './ChooseFileStep';
