import { Stack, useLocalSearchParams } from 'expo-router';
import { SignatureScreen } from '../../../../src/features/signature/screens/SignatureScreen';

export default function SignatureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* On iOS a stroke from left to right would otherwise swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SignatureScreen jobId={id} />
    </>
  );
}
