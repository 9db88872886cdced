import {getBabyTextOptions} from '../../i18n/formatBaby';
import {selectHasSeveralBabies} from '../../redux/selectors/babySelectors';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useAppSelector} from '../useStore';

/** The active baby's name when there are several babies, so that a sheet can say whose entry it is. */
export function useDiaryOwnerName(): string | undefined {
  const {capitalizedName} = getBabyTextOptions(useActiveBaby());
  return useAppSelector(selectHasSeveralBabies) ? capitalizedName : undefined;
}
