import { canOpenURL, openURL } from 'expo-linking';

/** Rejects only if no app can open `url`. */
export async function openLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its confirmation dialog for a call.
    if (!(await canOpenURL(url))) throw error;
  }
}
