import {useEffect, useEffectEvent} from 'react';
import {useToast} from 'react-native-toast-notifications';

/** For a sheet whose controls an earlier toast, and its Undo, would otherwise cover. */
export function useHideToastOnMount(): void {
  const toast = useToast();
  const hideToast = useEffectEvent(() => toast.hideAll());
  useEffect(() => hideToast(), []);
}
