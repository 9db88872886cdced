export {default} from './SupportedFormats';
