import type {BabyProfile} from '../babies/types';
import type {EntriesByMonth} from '../diary/types';

/** One baby's diary at the time `now`: the input of every prediction. */
export type DiarySnapshot = {baby: BabyProfile; entriesByMonth: EntriesByMonth; now: Date};
