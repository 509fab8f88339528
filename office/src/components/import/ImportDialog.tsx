import { ImportFileError } from '@glazeday/domain/job-import/problems';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useJobImport } from '../../hooks/use-job-import';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { downloadFile } from '../../services/downloads';
import { createTemplate } from '../../services/import/template';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SelectField } from '../ui/Fields';
import { Notice } from '../ui/Notice';
import { FileDropZone } from './FileDropZone';
import { ImportPreview } from './ImportPreview';
import { FileProblems } from './Problems';

export function ImportDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const jobImport = useJobImport();
  const { reader, preview, jobs, newJobCount, duplicateCheck } = jobImport;
  const importJobs = useOfficeCommand('importJobs', {
    onSuccess({ createdCount }) {
      showToast(t('jobImport.imported', { count: createdCount }));
      onClose();
    },
  });

  function readFile(file: File) {
    importJobs.reset();
    reader.mutate(file);
  }

  async function downloadTemplate() {
    downloadFile(await createTemplate(), t('jobImport.templateFileName'));
  }

  const footer = (
    <>
      <Button
        variant="ghost"
        icon={Download}
        className="mr-auto -ml-4"
        onClick={() => void downloadTemplate()}
      >
        {t('jobImport.template')}
      </Button>
      <Button variant="secondary" disabled={importJobs.isPending} onClick={onClose}>
        {t('common.actions.cancel')}
      </Button>
      <Button
        disabled={newJobCount === 0}
        isPending={importJobs.isPending || duplicateCheck.isLoading}
        onClick={() => importJobs.mutate({ jobs })}
      >
        {newJobCount > 0 ? t('jobImport.submit', { count: newJobCount }) : t('jobImport.title')}
      </Button>
    </>
  );

  return (
    <Dialog
      title={t('jobImport.title')}
      description={t('jobImport.description')}
      size={preview?.sheet.rowCount ? 'xl' : 'lg'}
      footer={footer}
      onClose={onClose}
    >
      <FileDropZone file={reader.variables} isReading={reader.isPending} onChoose={readFile} />
      {reader.isIdle && <p className="text-ink-muted">{t('jobImport.columnsHint')}</p>}
      {reader.error instanceof ImportFileError && (
        <FileProblems problems={[reader.error.problem]} />
      )}
      {reader.data && reader.data.length > 1 && (
        <SelectField
          label={t('jobImport.sheet')}
          hint={t('jobImport.sheetHint')}
          className="max-w-md"
          value={jobImport.answers.sheetIndex}
          onChange={(event) => jobImport.updateAnswers({ sheetIndex: Number(event.target.value) })}
        >
          {reader.data.map(({ name }, index) => (
            <option key={name} value={index}>
              {name}
            </option>
          ))}
        </SelectField>
      )}
      {importJobs.isError && <Notice tone="danger">{t('jobImport.failed')}</Notice>}
      {preview && <ImportPreview jobImport={jobImport} preview={preview} />}
    </Dialog>
  );
}
