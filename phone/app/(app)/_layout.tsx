import { Stack } from 'expo-router';
import { useEmergencyAlert } from '../../src/features/jobs/hooks/use-emergency-alert';
import { usePendingCaptureRedirect } from '../../src/features/photos/hooks/use-pending-capture-redirect';

/** Keeps Today below a screen that a link opened, so that Back always has a target. */
export const unstable_settings = { anchor: 'index' };

export default function ActiveLayout() {
  useEmergencyAlert();
  usePendingCaptureRedirect();
  return <Stack screenOptions={{ headerShown: false }} />;
}
