export {default} from './BreastFields';
