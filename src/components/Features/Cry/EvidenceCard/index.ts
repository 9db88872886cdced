export {default} from './EvidenceCard';
