import { newMemberSchema } from '@glazeday/domain/commands/people';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOfficeCommand } from '../../hooks/use-office-command';
import { showToast } from '../../services/toasts';
import { TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';

export function AddMemberDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(newMemberSchema), defaultValues: { email: '' } });
  const { errors, isDirty } = form.formState;
  const addMember = useOfficeCommand('addOfficeMember', {
    form,
    onSuccess(_result, { email }) {
      showToast(t('members.add.success', { email }));
      onClose();
    },
  });

  return (
    <FormDialog
      title={t('members.add.title')}
      description={t('members.add.description', { origin: window.location.origin })}
      submitLabel={t('members.add.submit')}
      isDirty={isDirty}
      isPending={addMember.isPending}
      onSubmit={form.handleSubmit((values) => addMember.mutate(values))}
      onClose={onClose}
    >
      <TextField
        type="email"
        label={t('members.email')}
        error={errors.email}
        {...form.register('email')}
      />
    </FormDialog>
  );
}
