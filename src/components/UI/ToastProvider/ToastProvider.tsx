import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastProvider as LibraryToastProvider} from 'react-native-toast-notifications';
import {ToastPositionContext} from '../../../context/ToastPositionContext';
import type {ToastContent} from '../../../hooks/useShowToast';
import {spacing} from '../../../theme';
import Toast from '../Toast';

type Props = {children: ReactNode};

// Clears the tab bar and the row of actions above it.
const BOTTOM_OFFSET = 140;
// An offset, not a margin: on iOS the library's wrapper view takes the touches in a toast's margin.
const RAISED_BOTTOM_OFFSET = 216;

function renderToast({data, onHide}: {data?: ToastContent; onHide: () => void}): ReactElement {
  return <Toast message="" {...data} onHide={onHide} />;
}

export default function ToastProvider({children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isRaised, setIsRaised] = useState(false);
  const [accessoryHeight, setAccessoryHeight] = useState(0);
  const position = useMemo(() => ({setIsRaised, setAccessoryHeight}), []);
  const isMotionReduced = useReducedMotion();

  return (
    <LibraryToastProvider
      animationDuration={isMotionReduced ? 0 : undefined}
      offsetTop={insets.top + spacing.xs}
      offsetBottom={
        insets.bottom + accessoryHeight + (isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET)
      }
      swipeEnabled={false}
      renderToast={renderToast}>
      <ToastPositionContext value={position}>{children}</ToastPositionContext>
    </LibraryToastProvider>
  );
}
