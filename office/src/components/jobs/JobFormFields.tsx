import { toWallClockMinutes } from '@glazeday/domain/calendar';
import type { JobFields } from '@glazeday/domain/commands/jobs';
import { prioritySchema } from '@glazeday/domain/job';
import { useRef, type SyntheticEvent } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInstallers } from '../../hooks/use-company';
import { isBoardDate } from '../../hooks/use-day-board';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { AvailableInstallers } from './AvailableInstallers';
import { BookedSlots } from './BookedSlots';
import { InstallerOptions } from './InstallerOptions';
import { moveSlot, type Slot } from './slots';

const SECTION_CLASSES =
  'grid grid-cols-2 gap-x-4 gap-y-3 py-4 first:pt-0 last:pb-0 sm:grid-cols-12';

/** The end time does not depend on the date, whose field may be empty. */
const ARBITRARY_DATE = '2000-01-01';

interface JobFormFieldsProps {
  jobId: string;
  form: UseFormReturn<JobFields>;
}

/**
 * Returns handlers for the start field that move the end with it. The duration is read on focus,
 * because a time input is empty between some keystrokes.
 */
function useConstantDuration(form: UseFormReturn<JobFields>) {
  const slotOnFocus = useRef<Slot>(null);
  return {
    onFocus: () => {
      const { slotStart, slotEnd } = form.getValues();
      slotOnFocus.current =
        slotStart && slotEnd && slotStart !== slotEnd
          ? { date: ARBITRARY_DATE, slotStart, slotEnd }
          : null;
    },
    onInput: ({ currentTarget: { value } }: SyntheticEvent<HTMLInputElement>) => {
      if (!slotOnFocus.current || !value) return;
      const { slotEnd } = moveSlot(slotOnFocus.current, toWallClockMinutes(ARBITRARY_DATE, value));
      form.setValue('slotEnd', slotEnd, { shouldDirty: true });
    },
  };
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
  const slot = { date, slotStart, slotEnd };
  const isSlotComplete = isBoardDate(date) && slotStart !== '' && slotEnd !== '';
  const startHandlers = useConstantDuration(form);

  function bindField(name: keyof JobFields) {
    return { label: t(`jobForm.fields.${name}`), error: errors[name], ...register(name) };
  }

  function selectInstaller(id: string) {
    form.setValue('installerId', id, { shouldDirty: true, shouldValidate: true });
    form.setFocus('installerId');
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
        <TextField
          className="sm:col-span-3"
          type="time"
          {...bindField('slotStart')}
          {...startHandlers}
        />
        <TextField
          className="sm:col-span-3"
          type="time"
          hint={isNightSlot ? t('jobForm.nightSlot') : undefined}
          {...bindField('slotEnd')}
        />
        {installerId && date && <BookedSlots jobId={jobId} installerId={installerId} slot={slot} />}
        {!installerId && isSlotComplete && (
          <AvailableInstallers slot={slot} onSelect={selectInstaller} />
        )}
        {!installerId && !isSlotComplete && (
          <p className="col-span-2 text-ink-muted sm:col-span-6 sm:pt-9">
            {t('jobForm.available.hint')}
          </p>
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
