import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useColors, useIsDarkTheme } from '../hooks/useTheme';
import { SheetProvider } from '../providers/SheetProvider';
import type { RouteDefinition, Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

interface RouteStackProps {
  /** The first is the initial route. */
  routes: RouteDefinition[];
  /** Rendered over every screen, once the navigator can take actions. */
  overlay?: ReactNode;
}

export function RouteStack({ routes, overlay }: RouteStackProps) {
  const colors = useColors();
  const isReduced = useReducedMotion();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const [isReady, setIsReady] = useState(false);
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  function getAnimation({ isForm }: RouteDefinition): 'fade' | 'slide_from_bottom' | 'default' {
    if (isReduced) {
      return 'fade';
    }
    return isForm ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children, navigation, route }) => (
            // Navigating to the current screen replaces its params. The key discards its state too.
            <ErrorBoundary
              key={route.name === 'Home' ? null : JSON.stringify(route.params)}
              onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}
            >
              {children}
            </ErrorBoundary>
          )}
        >
          {routes.map(route => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              component={route.component}
              options={{ animation: getAnimation(route) }}
            />
          ))}
        </Stack.Navigator>
        {isReady && overlay}
      </SheetProvider>
    </NavigationContainer>
  );
}
