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
const LONG_DURATION_MS = 7000;

/** Returns a function that replaces the visible toast. */
export function useShowToast(): (content: ToastContent) => void {
  const toast = useToast();
  const {setIsRaised} = useContext(ToastPositionContext);
  return useCallback(
    content => {
      const isError = content.tone === 'danger';
      toast.hideAll();
      setIsRaised(content.isRaised ?? false);
      toast.show(content.message, {
        data: content,
        duration: content.action || isError ? LONG_DURATION_MS : DURATION_MS,
        // At the bottom, an error would cover the fields of the form that failed to save.
        placement: isError ? 'top' : 'bottom',
      });
    },
    [setIsRaised, toast],
  );
}
