import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { ToastHost } from '../components/feedback/toast';
import { ConfirmationHost } from '../components/lock/ConfirmationHost';
import { OverlayHost } from '../components/overlays/Overlay';
import { catchUp, useCatchingUp } from '../core/store/catch-up';
import { useAppHidden } from '../features/lock/application/app-hidden';
import { useRestoreDrafts } from '../features/unsent/application/useRestoreDrafts';
import { useTidyKeptPhotos } from '../features/photos/application/useTidyKeptPhotos';
import { useColors, useIsDark } from '../theme/useColors';
import { OnlyWhileFocused } from './OnlyWhileFocused';
import { PushListener } from './PushListener';
import type { StackRoutes } from './routes';
import { stackOptions } from './stack-options';
import { stackScreens } from './stack-screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A component of its own, so that its refreshes re-render nothing. */
function BackgroundWork() {
  useCatchingUp(!useAppHidden());
  useTidyKeptPhotos();
  useRestoreDrafts();
  return <PushListener />;
}

/** Everything that can show account data, sheets and toasts included, so that the lock hides it as one. */
export function SignedInApp() {
  const { page } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: page } }), [base, page]);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => void catchUp()}
    >
      <OverlayHost>
        <Stack.Navigator
          screenOptions={stackOptions}
          screenLayout={({ children }) => <OnlyWhileFocused>{children}</OnlyWhileFocused>}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {Object.entries(stackScreens).map(([name, load]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackRoutes}
              getComponent={load as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        <ConfirmationHost />
      </OverlayHost>
      <ToastHost />
      <BackgroundWork />
    </NavigationContainer>
  );
}
