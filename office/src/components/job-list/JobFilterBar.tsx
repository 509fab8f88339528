import { jobStatusSchema } from '@glazeday/domain/statuses';
import { X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { useJobFilters } from '../../hooks/use-job-filters';
import { InstallerOptions } from '../jobs/InstallerOptions';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/Fields';
import { DebouncedField } from './DebouncedField';

export function JobFilterBar() {
  const { t } = useTranslation();
  const { filters, isFiltered, setFilter, clearFilters } = useJobFilters();
  const installers = useInstallers().data?.filter(
    ({ id, deletedAt }) => !deletedAt || id === filters.installer,
  );

  return (
    <div
      role="group"
      aria-label={t('jobList.filters.label')}
      className="flex flex-wrap items-end gap-3"
    >
      <DebouncedField
        className="flex-3 basis-full xl:basis-52"
        type="search"
        label={t('jobList.filters.search')}
        value={filters.search ?? ''}
        onValueChange={(value) => setFilter('search', value)}
      />
      <SelectField
        className="flex-1 basis-36 md:basis-28"
        label={t('jobForm.fields.installerId')}
        value={filters.installer ?? ''}
        onChange={(event) => setFilter('installer', event.target.value)}
      >
        <option value="">{t('jobList.filters.all')}</option>
        <InstallerOptions installers={installers} />
      </SelectField>
      <SelectField
        className="flex-1 basis-36 md:basis-28"
        label={t('jobList.columns.status')}
        value={filters.status ?? ''}
        onChange={(event) => setFilter('status', event.target.value)}
      >
        <option value="">{t('jobList.filters.all')}</option>
        {jobStatusSchema.options.map((status) => (
          <option key={status} value={status}>
            {t(`common.status.${status}`)}
          </option>
        ))}
      </SelectField>
      {(['from', 'to'] as const).map((name) => (
        <DebouncedField
          key={name}
          className="flex-1 basis-36"
          type="date"
          label={t(`jobList.filters.${name}`)}
          value={filters[name] ?? ''}
          onValueChange={(value) => setFilter(name, value)}
          max="9999-12-31"
        />
      ))}
      <Button variant="ghost" icon={X} disabled={!isFiltered} onClick={clearFilters}>
        {t('jobList.filters.clear')}
      </Button>
    </div>
  );
}
