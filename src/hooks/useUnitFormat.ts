import {useMemo} from 'react';
import {createUnitFormat, type UnitFormat} from '../i18n/formatUnits';
import {selectUnits} from '../redux/selectors/settingsSelectors';
import {useRegionSettings} from './useRegionSettings';
import {useAppSelector} from './useStore';

/** Formats metric values in the user's units, with the device's decimal separator. */
export function useUnitFormat(): UnitFormat {
  const units = useAppSelector(selectUnits);
  const {decimalSeparator} = useRegionSettings();
  return useMemo(() => createUnitFormat(units, decimalSeparator), [units, decimalSeparator]);
}
