import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { MessageScreen } from '../components/MessageScreen';
import { useEngineState } from '../queries/hooks';
import type { SessionPhase } from '../sync/engine-types';

const START_PATHS: Record<SessionPhase, string> = {
  starting: '/',
  active: '/',
  not_activated: '/activate',
  locked: '/locked',
  unavailable: '/unavailable',
};

export function NotFoundScreen() {
  const { t } = useTranslation();
  const startPath = useEngineState((state) => START_PATHS[state.phase]);
  return (
    <MessageScreen
      icon={SearchX}
      title={t('root.notFound.title')}
      message={t('root.notFound.message')}
      action={
        <Button label={t('root.notFound.action')} onPress={() => router.dismissTo(startPath)} />
      }
    />
  );
}
