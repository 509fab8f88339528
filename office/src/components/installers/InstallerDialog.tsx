import { createInstallerInputSchema } from '@glazeday/domain/commands/people';
import type { Installer } from '@glazeday/domain/people';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/use-company';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { CheckboxField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

interface InstallerDialogProps {
  /** Undefined to create an installer. */
  installer?: Installer;
  onClose: () => void;
}

export function InstallerDialog({ installer, onClose }: InstallerDialogProps) {
  const { t } = useTranslation();
  const { country } = useSettings();
  const [installerId] = useState(() => installer?.id ?? crypto.randomUUID());
  const form = useForm({
    resolver: zodResolver(createInstallerInputSchema(country)),
    defaultValues: {
      installerId,
      displayName: installer?.displayName ?? '',
      email: installer?.email ?? '',
      mobile: formatPhoneNumber(installer?.mobile ?? ''),
      active: installer?.active ?? true,
    },
  });
  const { errors, isDirty } = form.formState;
  const saveInstaller = useOfficeCommand('saveInstaller', {
    form,
    onSuccess(_result, { displayName }) {
      showToast(t('installers.form.success', { name: displayName }));
      onClose();
    },
  });

  return (
    <FormDialog
      title={
        installer
          ? t('installers.form.editTitle', { name: installer.displayName })
          : t('installers.form.createTitle')
      }
      description={t('installers.form.description')}
      submitLabel={installer ? t('common.actions.save') : t('installers.form.create')}
      isDirty={isDirty}
      isPending={saveInstaller.isPending}
      onSubmit={form.handleSubmit((values) => saveInstaller.mutate(values))}
      onClose={onClose}
    >
      <TextField
        label={t('installers.form.displayName')}
        error={errors.displayName}
        {...form.register('displayName')}
      />
      <TextField
        type="email"
        label={t('installers.form.email')}
        error={errors.email}
        {...form.register('email')}
      />
      <TextField
        type="tel"
        label={t('installers.form.mobile')}
        error={errors.mobile}
        {...form.register('mobile')}
      />
      {installer && (
        <CheckboxField
          label={t('installers.form.active')}
          hint={t('installers.form.activeHint')}
          {...form.register('active')}
        />
      )}
    </FormDialog>
  );
}
