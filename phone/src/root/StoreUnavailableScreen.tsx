import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { MessageScreen } from '../components/MessageScreen';
import { useEngine } from './app-context';

export function StoreUnavailableScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const start = useMutation({ mutationFn: () => engine.start() });
  return (
    <MessageScreen
      icon={KeyRound}
      tone="time"
      title={t('root.unavailable.title')}
      message={t('root.unavailable.message')}
      action={
        <Button label={t('common.retry')} isBusy={start.isPending} onPress={() => start.mutate()} />
      }
    />
  );
}
