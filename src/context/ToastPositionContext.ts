import {createContext} from 'react';

/** Moves the toasts above the diary's timer banner, or back to their usual position. */
export const ToastPositionContext = createContext<(isRaised: boolean) => void>(() => {});
