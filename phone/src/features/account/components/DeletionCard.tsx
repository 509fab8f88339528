import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngine } from '../../../root/app-context';

export function DeletionCard({ requestedAt }: { requestedAt: string | null }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const engine = useEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useMutation({ mutationFn: () => engine.requestDeletion() });

  function sendRequest() {
    setIsConfirming(false);
    request.mutate();
  }

  return (
    <Card label={t('account.deletion.label')}>
      <Text>{t('account.deletion.explanation')}</Text>
      {requestedAt === null ? (
        <>
          {request.isError && <Banner message={t('account.deletion.failed')} />}
          <Button
            variant="danger-outline"
            label={t('account.deletion.action')}
            isBusy={request.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <Banner
          tone="done"
          icon={CircleCheck}
          message={t('account.deletion.requested', { time: formatDateTime(requestedAt) })}
        />
      )}
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={sendRequest}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
