import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext';
import {selectIsInForeground} from '../redux/selectors/appSelectors';
import type {RegionSettings} from '../services/device/types';
import {useAppSelector} from './useStore';

/** The device's clock format and decimal separator, read again when the app returns to the foreground. */
export function useRegionSettings(): RegionSettings {
  const {device} = useServices();
  const isInForeground = useAppSelector(selectIsInForeground);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- isInForeground only invalidates the value.
  return useMemo(() => device.getRegionSettings(), [device, isInForeground]);
}
