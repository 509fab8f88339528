import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../ui/Button';
import { Card } from '../ui/Card';
import { PageHeader } from '../ui/PageHeader';
import { EmptyState, ListSkeleton, Skeleton } from '../ui/States';
import { ReviewColumns } from './ReviewColumns';

export function ReviewSkeleton() {
  const card = (
    <Card isFlush>
      <ListSkeleton />
    </Card>
  );
  return (
    <>
      <div className="space-y-2">
        <Skeleton className="h-8 w-56" />
        <Skeleton className="h-4 w-72" />
      </div>
      <ReviewColumns details={card}>{card}</ReviewColumns>
    </>
  );
}

export function JobNotFound() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('review.notFound.title')} />
      <Card>
        <EmptyState
          icon={SearchX}
          title={t('review.notFound.message')}
          description={t('review.notFound.hint')}
          action={<ButtonLink to="/jobs">{t('review.notFound.action')}</ButtonLink>}
        />
      </Card>
    </>
  );
}
