import { Linking } from 'react-native';
import { openLink } from './open-link';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
});

test('a call that the user cancels is not an error', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

  await expect(openLink('tel:+49301234567')).resolves.toBeUndefined();
});

test('a link that no app can open is an error', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

  await expect(openLink('tel:+49301234567')).rejects.toThrow('Unable to open URL');
});
