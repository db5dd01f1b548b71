import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import layout from '../ui/stylesheets/layout';
import { QueryProvider } from './contexts/QueryProvider';
import { ReducedMotionProvider } from './contexts/ReducedMotionContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SheetStackProvider } from './contexts/SheetStackContext';
import { ToastProvider } from './contexts/ToastContext';
import ErrorBoundary from './ErrorBoundary';
import RootNavigator from './navigation/RootNavigator';

/** The whole app. `services` is the result of `createServices(adapters)`. */
const App = ({ services }) => (
  <GestureHandlerRootView style={layout.fill}>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <ReducedMotionProvider>
          <QueryProvider>
            <ErrorBoundary>
              <SheetStackProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </SheetStackProvider>
            </ErrorBoundary>
          </QueryProvider>
        </ReducedMotionProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
