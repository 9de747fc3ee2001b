import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/feedback/CrashBoundary';
import { AppFrame } from './components/layout/AppFrame';
import { PrivacyCover } from './components/lock/PrivacyCover';
import { UseDetector } from './components/lock/UseDetector';
import { i18n } from './core/i18n/i18n';
import { queryClient } from './core/query/query-client';
import { SessionGate } from './navigation/SessionGate';
import { UpdateGate } from './navigation/UpdateGate';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <AppFrame>
              <UseDetector>
                <CrashBoundary>
                  <UpdateGate>
                    <SessionGate />
                  </UpdateGate>
                </CrashBoundary>
              </UseDetector>
              <PrivacyCover />
            </AppFrame>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
