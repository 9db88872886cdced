import {createContext} from 'react';

type ToastPosition = {
  /** Moves the toasts above the diary's timer banner, or back to their usual position. */
  setIsRaised: (isRaised: boolean) => void;
  /** Reports the height of the mini player and banner above the tab bar. */
  setAccessoryHeight: (height: number) => void;
};

export const ToastPositionContext = createContext<ToastPosition>({
  setIsRaised: () => {},
  setAccessoryHeight: () => {},
});
