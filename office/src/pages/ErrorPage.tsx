import { RotateCw, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/States';

/** Shown when a page throws, or when its code cannot be loaded, as after a new release. */
export function ErrorPage() {
  const { t } = useTranslation();
  return (
    <div role="alert" className="py-16">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('shell.crash.title')}
        description={t('shell.crash.hint')}
        action={
          <Button icon={RotateCw} onClick={() => location.reload()}>
            {t('shell.crash.reload')}
          </Button>
        }
      />
    </div>
  );
}
