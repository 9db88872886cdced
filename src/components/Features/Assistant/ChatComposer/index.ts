export {default} from './ChatComposer';
