import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useEngineState } from '../../../queries/hooks';
import type { TextColor } from '../../../theme/colors';

export function useSyncStatus(): { label: string; icon: LucideIcon; color: TextColor } {
  const { t } = useTranslation();
  const isOffline = useEngineState((state) => state.isOffline);
  const hasPulled = useEngineState((state) => state.hasPulled);
  const count = useEngineState((state) => state.pendingCount);

  if (isOffline) {
    const label =
      count > 0 ? t('queue.status.offlinePending', { count }) : t('queue.status.offline');
    return { label, icon: CloudOff, color: 'time-bright' };
  }
  if (count > 0) {
    return { label: t('queue.status.pending', { count }), icon: CloudUpload, color: 'time-bright' };
  }
  return hasPulled
    ? { label: t('queue.status.synced'), icon: CloudCheck, color: 'accent' }
    : { label: t('queue.status.syncing'), icon: RefreshCw, color: 'on-chrome-muted' };
}
