import { Stack } from 'expo-router';
import { useEmergencyAlert } from '../../src/features/jobs/hooks/use-emergency-alert';

/** Keeps Today below a screen that a link opened, so that Back always has a target. */
export const unstable_settings = { anchor: 'index' };

export default function ActiveLayout() {
  useEmergencyAlert();
  return <Stack screenOptions={{ headerShown: false }} />;
}
