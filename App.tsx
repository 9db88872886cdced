import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/Features/App/ErrorBoundary';
import StorageGate from './src/components/Features/App/StorageGate';
import DatePickerProvider from './src/components/Modals/DatePickerProvider';
import ToastProvider from './src/components/UI/ToastProvider';
import {ServicesContext} from './src/context/ServicesContext';
import './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import type {Services} from './src/services/types';

type Props = {services: Services};

export default function App({services}: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <ToastProvider>
              <StorageGate>
                <ErrorBoundary>
                  <DatePickerProvider>
                    <RootNavigator />
                  </DatePickerProvider>
                </ErrorBoundary>
              </StorageGate>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
