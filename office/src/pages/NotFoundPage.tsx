import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { PageHeader } from '../components/ui/PageHeader';
import { EmptyState } from '../components/ui/States';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('shell.notFound.title')} />
      <Card>
        <EmptyState
          icon={SearchX}
          title={t('shell.notFound.message')}
          description={t('shell.notFound.hint')}
          action={<ButtonLink to="/">{t('shell.notFound.openBoard')}</ButtonLink>}
        />
      </Card>
    </>
  );
}
