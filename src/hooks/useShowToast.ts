import {useCallback, useContext} from 'react';
import {useToast} from 'react-native-toast-notifications';
import {ToastPositionContext} from '../context/ToastPositionContext';

export type ToastContent = {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: {label: string; onPress: () => void};
  /** Also clears the diary's timer banner. */
  isRaised?: boolean;
};

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/** Returns a function that replaces the visible toast. */
export function useShowToast(): (content: ToastContent) => void {
  const toast = useToast();
  const setIsRaised = useContext(ToastPositionContext);
  return useCallback(
    content => {
      toast.hideAll();
      setIsRaised(content.isRaised ?? false);
      toast.show(content.message, {
        data: content,
        duration: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      });
    },
    [setIsRaised, toast],
  );
}
