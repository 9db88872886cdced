export {default} from './CountdownRing';
