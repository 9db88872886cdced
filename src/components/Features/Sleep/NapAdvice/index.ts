export {default} from './NapAdvice';
