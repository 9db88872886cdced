import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../../../../context/ServicesContext';
import {useStoreLoader} from '../../../../hooks/useStoreLoader';
import Screen from '../../../Layout/Screen';
import Spinner from '../../../UI/Spinner';
import FailureScreen from '../FailureScreen';

type Props = {children: ReactNode};

/** Provides the store once the stored data has loaded, and a retry screen when it does not. */
export default function StorageGate({children}: Props): ReactElement {
  const {device} = useServices();
  const {loadState, retry} = useStoreLoader();

  useEffect(() => {
    if (loadState.status !== 'loading') {
      device.hideSplashScreen();
    }
  }, [device, loadState.status]);

  switch (loadState.status) {
    case 'ready':
      return <Provider store={loadState.store}>{children}</Provider>;
    case 'loading':
      return (
        <Screen>
          <Spinner />
        </Screen>
      );
    default:
      return <FailureScreen cause={loadState.status} onRetry={retry} />;
  }
}
