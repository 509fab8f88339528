import type { OfficeCommandInput } from '@glazeday/domain/api/office';
import { createSettingsInputSchema } from '@glazeday/domain/commands/company';
import { languageSchema } from '@glazeday/domain/fields';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/use-company';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SelectField, TextAreaField, TextField } from '../ui/Fields';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { CountryOptions, TimeZoneOptions } from './RegionOptions';

type SettingsValues = OfficeCommandInput<'saveSettings'>;

function toFormValues({
  name,
  address,
  officePhone,
  country,
  timeZone,
  documentLanguage,
}: SettingsValues): SettingsValues {
  return {
    name,
    address,
    officePhone: formatPhoneNumber(officePhone),
    country,
    timeZone,
    documentLanguage,
  };
}

export function SettingsForm() {
  const { t } = useTranslation();
  const settings = useSettings();
  const form = useForm<SettingsValues>({
    // A colleague's change fills the fields that this dispatcher has not edited.
    values: toFormValues(settings),
    resetOptions: { keepDirtyValues: true },
    resolver: (values, context, options) =>
      zodResolver(createSettingsInputSchema(values.country))(values, context, options),
  });
  const { errors, dirtyFields } = form.formState;
  const saveSettings = useOfficeCommand('saveSettings', {
    form,
    onSuccess(_result, savedValues) {
      form.reset(toFormValues(savedValues), { keepDirtyValues: false });
      showToast(t('settings.saved'));
    },
  });
  const submitForm = form.handleSubmit((values) => saveSettings.mutate(values));

  function bindField(name: keyof SettingsValues) {
    return {
      label: t(`settings.fields.${name}`),
      hint: t(`settings.hints.${name}`),
      error: errors[name],
      ...form.register(name),
    };
  }

  return (
    <form
      noValidate
      className="grid max-w-5xl gap-5 lg:grid-cols-2"
      onSubmit={(event) => void submitForm(event)}
    >
      <Card title={t('settings.company')}>
        <div className="space-y-4">
          <TextField {...bindField('name')} />
          <TextAreaField {...bindField('address')} />
          <TextField type="tel" {...bindField('officePhone')} />
        </div>
      </Card>
      <Card title={t('settings.region')}>
        <div className="space-y-4">
          <SelectField {...bindField('country')}>
            <CountryOptions />
          </SelectField>
          <SelectField {...bindField('timeZone')}>
            <TimeZoneOptions storedTimeZone={settings.timeZone} />
          </SelectField>
          <SelectField {...bindField('documentLanguage')}>
            {languageSchema.options.map((language) => (
              <option key={language} value={language}>
                {t(`settings.languages.${language}`)}
              </option>
            ))}
          </SelectField>
        </div>
      </Card>
      <Button type="submit" className="justify-self-start" isPending={saveSettings.isPending}>
        {t('common.actions.save')}
      </Button>
      {Object.values(dirtyFields).includes(true) && <UnsavedChangesGuard />}
    </form>
  );
}
