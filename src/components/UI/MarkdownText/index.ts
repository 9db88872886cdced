export {default} from './MarkdownText';
