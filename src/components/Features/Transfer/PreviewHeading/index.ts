export {default} from './PreviewHeading';
