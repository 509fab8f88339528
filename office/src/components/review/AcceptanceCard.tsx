import type { Job } from '@glazeday/domain/job';
import type { Signature } from '@glazeday/domain/signature';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pills';
import { DescriptionItem } from './DescriptionItem';
import { MediaImage } from './MediaImage';

/** Reads only the summary that was stored with the signature, never the job's present fields. */
function SignedSummary({
  signature,
  isEarlierVisit,
}: {
  signature: Signature;
  isEarlierVisit: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { summary, acceptance, signerName } = signature;
  const orderLine = [summary.companyName, summary.reference, summary.date]
    .filter(Boolean)
    .join(' · ');

  return (
    <li className="flex flex-wrap items-start gap-5 p-5">
      <div className="min-w-0 flex-3 basis-64 space-y-3">
        <div className="flex flex-wrap gap-2">
          <Pill tone={acceptance === 'accepted' ? 'done' : 'time'}>
            {t(`review.acceptance.${acceptance}`)}
          </Pill>
          {isEarlierVisit && <Pill>{t('review.acceptance.earlierVisit')}</Pill>}
        </div>
        <dl className="space-y-3">
          <DescriptionItem label={t('review.acceptance.reservations')}>
            {signature.reservations}
          </DescriptionItem>
          <DescriptionItem
            label={t('review.acceptance.order')}
          >{`${orderLine}\n${summary.address}`}</DescriptionItem>
          <DescriptionItem label={t('review.acceptance.work')}>
            {summary.workDescription}
          </DescriptionItem>
          <DescriptionItem label={t('review.acceptance.extraWork')}>
            {summary.extraWork}
          </DescriptionItem>
          <DescriptionItem label={t('review.acceptance.statement')}>
            {summary.statement}
          </DescriptionItem>
        </dl>
      </div>
      <figure className="min-w-0 flex-2 basis-56">
        <MediaImage
          id={signature.id}
          size="original"
          alt={t('review.acceptance.signatureOf', { name: signerName })}
          className="aspect-2/1 w-full rounded-lg border object-contain"
        />
        <figcaption className="mt-2">
          <p className="font-semibold">{signerName}</p>
          <p className="text-xs text-ink-muted">
            {t(`review.acceptance.roles.${signature.signerRole}`)} ·{' '}
            {formatDateTime(signature.signedAt)}
          </p>
        </figcaption>
      </figure>
    </li>
  );
}

export function AcceptanceCard({
  job,
  signatures,
}: {
  job: Job;
  signatures: readonly Signature[];
}) {
  const { t } = useTranslation();
  const newestFirst = signatures.toSorted((left, right) =>
    right.signedAt.localeCompare(left.signedAt),
  );
  return (
    <Card title={t('review.acceptance.title')} isFlush>
      {signatures.length === 0 && (
        <p className="p-5 text-ink-muted">{t('review.acceptance.empty')}</p>
      )}
      <ul className="divide-y">
        {newestFirst.map((signature) => (
          <SignedSummary
            key={signature.id}
            signature={signature}
            isEarlierVisit={signature.visit < job.visit}
          />
        ))}
      </ul>
    </Card>
  );
}
