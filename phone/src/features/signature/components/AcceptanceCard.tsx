import {
  acceptanceSchema,
  MAX_RESERVATIONS_LENGTH,
  signerRoleSchema,
} from '@glazeday/domain/signature';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { TextField } from '../../../components/TextField';
import type { SignatureFormValues } from '../signature-form';

export function AcceptanceCard() {
  const { t } = useTranslation();
  const { control } = useFormContext<SignatureFormValues>();
  const { field: acceptance } = useController({ control, name: 'acceptance' });
  const { field: signerRole } = useController({ control, name: 'signerRole' });

  return (
    <Card>
      <ChoiceGroup
        label={t('signature.acceptance.label')}
        options={acceptanceSchema.options.map((value) => ({
          value,
          label: t(`signature.acceptance.${value}`),
        }))}
        value={acceptance.value}
        onChange={acceptance.onChange}
      />
      {acceptance.value === 'with_reservations' && (
        <TextField
          multiline
          control={control}
          name="reservations"
          label={t('signature.reservations')}
          hint={t('signature.reservationsHint')}
          characterLimit={MAX_RESERVATIONS_LENGTH}
        />
      )}
      <TextField
        control={control}
        name="signerName"
        label={t('signature.signerName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChoiceGroup
        label={t('signature.signerRole.label')}
        options={signerRoleSchema.options.map((value) => ({
          value,
          label: t(`signature.signerRole.${value}`),
        }))}
        value={signerRole.value}
        onChange={signerRole.onChange}
      />
    </Card>
  );
}
