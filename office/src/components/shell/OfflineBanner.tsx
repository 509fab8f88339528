import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/use-connection';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (isConnected) return null;
  return (
    <p
      role="alert"
      className="flex items-center gap-2 bg-time-bright px-4 py-2 font-medium sm:px-6"
    >
      <WifiOff className="size-4 shrink-0" />
      {t('shell.offline')}
    </p>
  );
}
