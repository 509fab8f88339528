import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@glazeday/domain/commands/import';
import { cx } from 'class-variance-authority';
import { FileSpreadsheet, LoaderCircle } from 'lucide-react';
import { useState, type ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_FILE_EXTENSIONS } from '../../services/import/read-sheets';

interface FileDropZoneProps {
  file: File | undefined;
  isReading: boolean;
  onChoose: (file: File) => void;
}

/** A transparent file input covers the zone, so the browser handles clicks, keys and drops. */
export function FileDropZone({ file, isReading, onChoose }: FileDropZoneProps) {
  const { t } = useTranslation();
  const [isDragTarget, setIsDragTarget] = useState(false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const chosenFile = target.files?.[0];
    if (chosenFile) onChoose(chosenFile);
    // Otherwise, choosing the same file again after correcting it would fire no event.
    target.value = '';
  }

  return (
    <label
      className={cx(
        'relative flex items-center gap-3 rounded-lg border border-dashed outline-offset-2 outline-action hover:border-action hover:bg-action-tint/50 has-focus-visible:outline-2',
        file ? 'px-4 py-3' : 'flex-col px-6 py-10 text-center',
        isDragTarget ? 'border-action bg-action-tint' : 'border-line-strong',
      )}
    >
      <span className="rounded-full bg-action-tint p-2.5 text-action">
        {isReading ? (
          <LoaderCircle className="size-5 animate-spin" />
        ) : (
          <FileSpreadsheet className="size-5" />
        )}
      </span>
      <span className="min-w-0">
        <span className="block font-semibold">{file?.name ?? t('jobImport.chooseFile')}</span>
        <span className="block text-ink-muted">
          {file
            ? t('jobImport.replaceFile')
            : t('jobImport.limits', {
                maxRows: MAX_IMPORT_ROWS,
                maxMegabytes: MAX_IMPORT_MEGABYTES,
              })}
        </span>
      </span>
      <input
        type="file"
        title=""
        accept={IMPORT_FILE_EXTENSIONS.join(',')}
        className="absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
        onChange={handleChange}
        onDragEnter={() => setIsDragTarget(true)}
        onDragLeave={() => setIsDragTarget(false)}
        onDrop={() => setIsDragTarget(false)}
      />
    </label>
  );
}
