import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useFormatters } from '../../../i18n/use-formatters';
import type { JobDetail } from '../../../sync/engine-types';

export function EarlierSignatureBanner({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const signature = detail.signatures.findLast(
    ({ visit, syncState }) => visit === detail.job.visit && syncState !== 'rejected',
  );
  if (!signature) return null;

  const values = { name: signature.signerName, time: formatTime(signature.signedAt) };
  return <Banner tone="done" icon={Check} message={t('signature.alreadySigned', values)} />;
}
