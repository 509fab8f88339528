import { emailSchema } from '@glazeday/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getSignInFailure } from '../../services/sign-in';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Fields';
import { Notice } from '../ui/Notice';

const formSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  defaultEmail?: string | null;
  submitLabel: string;
  error: Error | null;
  isPending: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({
  defaultEmail,
  submitLabel,
  error,
  isPending,
  onSubmit,
}: EmailFormProps) {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail ?? '' },
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <form noValidate className="flex flex-col gap-4" onSubmit={(event) => void submitForm(event)}>
      {error && <Notice tone="danger">{t(`signIn.failures.${getSignInFailure(error)}`)}</Notice>}
      <TextField
        label={t('signIn.email')}
        type="email"
        autoComplete="email"
        autoFocus
        error={formState.errors.email}
        {...register('email')}
      />
      <Button type="submit" isPending={isPending}>
        {submitLabel}
      </Button>
    </form>
  );
}
