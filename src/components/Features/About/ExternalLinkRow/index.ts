export {default} from './ExternalLinkRow';
