export {default} from './QuestionBubble';
