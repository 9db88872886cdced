import milestones from '../../assets/content/milestones.json';
import type {Milestone} from './types';

/** In stage order. */
export const MILESTONES: Milestone[] = milestones;
