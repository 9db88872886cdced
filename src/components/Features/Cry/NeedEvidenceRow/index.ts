export {default} from './NeedEvidenceRow';
