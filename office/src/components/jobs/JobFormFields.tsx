import type { JobFields } from '@glazeday/domain/commands/jobs';
import { prioritySchema } from '@glazeday/domain/job';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { BookedSlots } from './BookedSlots';
import { InstallerOptions } from './InstallerOptions';

const SECTION_CLASSES =
  'grid grid-cols-2 gap-x-4 gap-y-3 py-4 first:pt-0 last:pb-0 sm:grid-cols-12';

interface JobFormFieldsProps {
  jobId: string;
  form: UseFormReturn<JobFields>;
}

export function JobFormFields({ jobId, form }: JobFormFieldsProps) {
  const { t } = useTranslation();
  const { control, register } = form;
  const { errors, defaultValues } = useFormState({ control });
  const [installerId, date, slotStart, slotEnd] = useWatch({
    control,
    name: ['installerId', 'date', 'slotStart', 'slotEnd'],
  });
  const installers = useInstallers().data?.filter(
    ({ id, active }) => active || id === installerId || id === defaultValues?.installerId,
  );
  const isNightSlot = slotEnd !== '' && slotEnd < slotStart;

  function bindField(name: keyof JobFields) {
    return { label: t(`jobForm.fields.${name}`), error: errors[name], ...register(name) };
  }

  return (
    <div className="divide-y">
      <div className={SECTION_CLASSES}>
        <TextField className="sm:col-span-6" {...bindField('reference')} />
        <SelectField className="sm:col-span-6" {...bindField('priority')}>
          {prioritySchema.options.map((priority) => (
            <option key={priority} value={priority}>
              {t(`common.priority.${priority}`)}
            </option>
          ))}
        </SelectField>
        <TextField className="col-span-2 sm:col-span-6" {...bindField('contactName')} />
        <TextField className="col-span-2 sm:col-span-6" type="tel" {...bindField('contactPhone')} />
        <TextField className="col-span-2 sm:col-span-6" {...bindField('street')} />
        <TextField className="sm:col-span-2" {...bindField('postcode')} />
        <TextField className="sm:col-span-4" {...bindField('city')} />
      </div>

      <div className={SECTION_CLASSES}>
        {/* Controlled, because the options can load after the default value is set. */}
        <SelectField
          className="col-span-2 sm:col-span-6"
          value={installerId}
          hint={installers?.length === 0 ? t('jobForm.noInstallers') : undefined}
          {...bindField('installerId')}
        >
          <option value="">{t('jobForm.chooseInstaller')}</option>
          <InstallerOptions installers={installers} />
        </SelectField>
        <TextField className="col-span-2 sm:col-span-6" type="date" {...bindField('date')} />
        <TextField className="sm:col-span-3" type="time" {...bindField('slotStart')} />
        <TextField
          className="sm:col-span-3"
          type="time"
          hint={isNightSlot ? t('jobForm.nightSlot') : undefined}
          {...bindField('slotEnd')}
        />
        {installerId && date && (
          <BookedSlots
            jobId={jobId}
            installerId={installerId}
            slot={{ date, slotStart, slotEnd }}
          />
        )}
      </div>

      <div className={SECTION_CLASSES}>
        <TextAreaField
          className="col-span-2 sm:col-span-6"
          hint={t('jobForm.workDescriptionHint')}
          {...bindField('workDescription')}
        />
        <TextAreaField
          className="col-span-2 sm:col-span-6"
          hint={t('jobForm.notesHint')}
          {...bindField('notes')}
        />
      </div>
    </div>
  );
}
