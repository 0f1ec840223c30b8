import { useEffect, useState, type ComponentType } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { DatePickerProps } from './src/domain/interfaces/Device';
import type { Dependencies } from './src/infrastructure/dependencies';
import { ErrorBoundary } from './src/presentation/components/ErrorBoundary';
import { ToastHost } from './src/presentation/components/ToastHost';
import { useIsDarkTheme } from './src/presentation/hooks/useTheme';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';
import { DatePickerContext, RuntimeContext } from './src/presentation/providers/contexts';
import { createAppRuntime } from './src/presentation/store/appRuntime';

export interface AppProps {
  dependencies: Dependencies;
  DatePicker: ComponentType<DatePickerProps>;
}

/** The entry point supplies the dependencies and the safe-area insets. */
export function App({ dependencies, DatePicker }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(dependencies));
  useEffect(() => runtime.startRuntime(), [runtime]);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={useIsDarkTheme() ? 'light-content' : 'dark-content'} />
      <RuntimeContext value={runtime}>
        <DatePickerContext value={DatePicker}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </DatePickerContext>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
