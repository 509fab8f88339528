import type { SyncState } from '@glazeday/domain/feedback';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const APPEARANCES = {
  queued: { tone: 'time', icon: Clock },
  sending: { tone: 'action', icon: CloudUpload },
  sent: { tone: 'done', icon: Check },
  rejected: { tone: 'danger', icon: CircleAlert },
} as const;

export function SyncStatePill({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.syncState.${syncState}`)} {...APPEARANCES[syncState]} />;
}
