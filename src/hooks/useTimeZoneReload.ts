import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {selectIsCryCheckRunning} from '../redux/selectors/crySelectors';
import {selectIsPlaying} from '../redux/selectors/soundSelectors';
import {writeState} from '../redux/thunks/storageThunks';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppStore} from './useStore';

/**
 * Hermes keeps the time zone in which its runtime started, so a change of zone needs a reload.
 * The reload waits until the calling screen becomes visible while no audio plays or records.
 */
export function useTimeZoneReload(): void {
  const {device} = useServices();
  const store = useAppStore();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    const state = store.getState();
    const isAudioActive = selectIsPlaying(state) || selectIsCryCheckRunning(state);
    if (isVisible && !isAudioActive && device.hasTimeZoneChanged()) {
      // writeState resolves after every pending save.
      store.dispatch(writeState()).then(device.reloadApp);
    }
  }, [device, isVisible, store]);
}
