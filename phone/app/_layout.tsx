import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useEngineState } from '../src/queries/hooks';

export { CrashScreen as ErrorBoundary } from '../src/root/CrashScreen';

export default function RootLayout() {
  const phase = useEngineState((state) => state.phase);
  return (
    <BottomSheetModalProvider>
      {/* When the phase changes, the router opens the first screen whose guard holds. */}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={phase === 'active'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'unavailable'}>
          <Stack.Screen name="unavailable" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'locked'}>
          <Stack.Screen name="locked" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'locked' || phase === 'not_activated'}>
          <Stack.Screen name="activate" />
        </Stack.Protected>
      </Stack>
    </BottomSheetModalProvider>
  );
}
