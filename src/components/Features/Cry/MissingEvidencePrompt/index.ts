export {default} from './MissingEvidencePrompt';
