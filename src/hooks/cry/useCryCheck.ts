import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {routes} from '../../constants/routes';
import {useServices} from '../../context/ServicesContext';
import {toCalendarDate} from '../../domain/time/calendarDate';
import {
  selectCryStatus,
  selectCryUsage,
  selectIsCryCheckRunning,
} from '../../redux/selectors/crySelectors';
import {cryOutcomeDismissed, type CryStatus} from '../../redux/slices/crySlice';
import {runCryAnalysis} from '../../redux/thunks/cryThunks';
import {useIsScreenVisible} from '../useIsScreenVisible';
import {usePremiumGate} from '../premium/usePremiumGate';
import {useAppDispatch, useAppSelector} from '../useStore';

export type CryCheck = {
  status: CryStatus;
  startCheck: () => Promise<void>;
  cancelCheck: () => void;
};

export function useCryCheck(): CryCheck {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {device} = useServices();
  const {requestAccess} = usePremiumGate();
  const isVisible = useIsScreenVisible();
  const status = useAppSelector(selectCryStatus);
  const isRunning = useAppSelector(selectIsCryCheckRunning);
  const usage = useAppSelector(selectCryUsage);
  const controllerRef = useRef<AbortController | null>(null);

  // An earlier outcome is cleared when the user returns, for example from the system settings.
  useEffect(() => {
    if (isVisible) {
      dispatch(cryOutcomeDismissed());
    }
  }, [dispatch, isVisible]);

  // Cry is the first tab, so Android's back button would otherwise leave the app.
  useEffect(
    () => (isRunning ? device.interceptBackPress(() => controllerRef.current?.abort()) : undefined),
    [device, isRunning],
  );

  async function startCheck(): Promise<void> {
    if (
      controllerRef.current ||
      !requestAccess({type: 'cryCheck', usage, today: toCalendarDate(new Date())})
    ) {
      return;
    }
    controllerRef.current = new AbortController();
    const hasResult = await dispatch(runCryAnalysis(controllerRef.current));
    controllerRef.current = null;
    if (hasResult) {
      navigation.navigate(routes.CRY_RESULT);
    }
  }

  return {status, startCheck, cancelCheck: () => controllerRef.current?.abort()};
}
