export {default} from './InlineLink';
