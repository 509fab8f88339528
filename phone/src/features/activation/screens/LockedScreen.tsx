import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { MessageScreen } from '../../../components/MessageScreen';

export function LockedScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Lock}
      tone="danger"
      title={t('activation.locked.title')}
      message={t('activation.locked.message')}
      action={
        <Button
          label={t('activation.locked.action')}
          onPress={() => router.navigate('/activate')}
        />
      }
    />
  );
}
