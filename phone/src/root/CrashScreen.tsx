import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { MessageScreen } from '../components/MessageScreen';
import { usePorts } from './app-context';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = usePorts();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);

  async function returnToStart() {
    await retry();
    router.dismissTo('/');
  }

  return (
    <MessageScreen
      icon={CircleAlert}
      tone="danger"
      title={t('root.crash.title')}
      message={t('root.crash.message')}
      action={<Button label={t('common.backToToday')} onPress={() => void returnToStart()} />}
    />
  );
}
