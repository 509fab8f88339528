import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { FONTS } from '../theme/fonts';
import { AppContext, type AppServices } from './app-context';

interface PhoneRootProps {
  services: AppServices;
  queryClient: QueryClient;
}

export function PhoneRoot({ services, queryClient }: PhoneRootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStarting = useStore(services.engine.state, (state) => state.phase === 'starting');
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <StatusBar style="light" />
          <ExpoRoot context={require.context('../../app')} />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppContext>
  );
}
