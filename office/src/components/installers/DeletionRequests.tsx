import type { Installer } from '@glazeday/domain/people';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { useDeletionRequests } from '../../hooks/use-people';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function DeletionRequests({ onReview }: { onReview: (installer: Installer) => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const installers = useInstallers().data;
  const requests = useDeletionRequests().data;

  return requests?.map(({ installerId, requestedAt }) => {
    const installer = installers?.find(({ id }) => id === installerId);
    if (!installer) return null;
    return (
      <Notice
        key={installerId}
        tone="time"
        title={t('installers.request.title', { name: installer.displayName })}
        action={
          <Button variant="secondary" onClick={() => onReview(installer)}>
            {t('installers.request.review')}
          </Button>
        }
      >
        {t('installers.request.description', { time: formatDateTime(requestedAt) })}
      </Notice>
    );
  });
}
