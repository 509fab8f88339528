import type { Installer } from '@glazeday/domain/people';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteInstallerDialog } from '../components/installers/DeleteInstallerDialog';
import { DeletionRequests } from '../components/installers/DeletionRequests';
import { InstallerDialog } from '../components/installers/InstallerDialog';
import { InstallerList } from '../components/installers/InstallerList';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { PageHeader } from '../components/ui/PageHeader';

export function InstallersPage() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [installerToEdit, setInstallerToEdit] = useState<Installer | null>(null);
  const [installerToDelete, setInstallerToDelete] = useState<Installer | null>(null);

  return (
    <>
      <PageHeader
        title={t('installers.title')}
        description={t('installers.description')}
        actions={
          <Button icon={Plus} onClick={() => setIsCreating(true)}>
            {t('installers.form.createTitle')}
          </Button>
        }
      />
      <DeletionRequests onReview={setInstallerToDelete} />
      <Card isFlush>
        <InstallerList onEdit={setInstallerToEdit} onDelete={setInstallerToDelete} />
      </Card>
      {isCreating && <InstallerDialog onClose={() => setIsCreating(false)} />}
      {installerToEdit && (
        <InstallerDialog installer={installerToEdit} onClose={() => setInstallerToEdit(null)} />
      )}
      {installerToDelete && (
        <DeleteInstallerDialog
          installer={installerToDelete}
          onClose={() => setInstallerToDelete(null)}
        />
      )}
    </>
  );
}
