import type { Job } from '@glazeday/domain/job';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportJobsButton } from '../components/import/ImportJobsButton';
import { JobFilterBar } from '../components/job-list/JobFilterBar';
import { JobTable } from '../components/job-list/JobTable';
import { EditJobDialog } from '../components/jobs/EditJobDialog';
import { NewJobDialog } from '../components/jobs/NewJobDialog';
import { Button } from '../components/ui/Button';
import { PageHeader } from '../components/ui/PageHeader';

export function JobListPage() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [editedJob, setEditedJob] = useState<Job | null>(null);

  return (
    <>
      <PageHeader
        title={t('jobList.title')}
        actions={
          <>
            <ImportJobsButton />
            <Button icon={Plus} onClick={() => setIsCreating(true)}>
              {t('jobForm.create.title')}
            </Button>
          </>
        }
      />
      <JobFilterBar />
      <JobTable onEdit={setEditedJob} />
      {isCreating && <NewJobDialog onClose={() => setIsCreating(false)} />}
      {editedJob && <EditJobDialog job={editedJob} onClose={() => setEditedJob(null)} />}
    </>
  );
}
