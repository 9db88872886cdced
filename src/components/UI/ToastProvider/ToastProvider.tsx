import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastProvider as LibraryToastProvider} from 'react-native-toast-notifications';
import type {ToastContent} from '../../../hooks/useShowToast';
import Toast from '../Toast';

type Props = {children: ReactNode};

// Clears the tab bar and the row of actions above it.
const BOTTOM_OFFSET = 140;

function renderToast({data, onHide}: {data?: ToastContent; onHide: () => void}): ReactElement {
  return <Toast message="" {...data} onHide={onHide} />;
}

export default function ToastProvider({children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <LibraryToastProvider
      offsetBottom={insets.bottom + BOTTOM_OFFSET}
      swipeEnabled={false}
      renderToast={renderToast}>
      {children}
    </LibraryToastProvider>
  );
}
