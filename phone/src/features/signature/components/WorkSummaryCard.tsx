import { MAX_EXTRA_WORK_LENGTH } from '@glazeday/domain/signature';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { JobSnapshot } from '../hooks/use-job-snapshot';
import type { SignatureFormValues } from '../signature-form';
import { isSignature } from '../stroke';

export function WorkSummaryCard({ summary }: Pick<JobSnapshot, 'summary'>) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<SignatureFormValues>();
  // Locking must not change this card's height, which would move the pad under the finger.
  const isLocked = isSignature(useWatch({ control, name: 'strokes' }));
  const [hasExtraWork, setHasExtraWork] = useState(getValues('extraWork') !== '');
  const orderText =
    summary.reference && t('signature.summary.reference', { reference: summary.reference });

  return (
    <Card label={t('signature.summary.label')}>
      <View className="gap-1">
        <Text variant="strong">{summary.workDescription}</Text>
        <Text color="ink-muted">{summary.address}</Text>
        <Text color="ink-muted">{[orderText, summary.date].filter(Boolean).join(' · ')}</Text>
        {summary.companyName !== '' && <Text color="ink-muted">{summary.companyName}</Text>}
      </View>
      {hasExtraWork ? (
        <TextField
          multiline
          control={control}
          name="extraWork"
          label={t('signature.summary.extraWork')}
          hint={t('signature.summary.lockHint')}
          characterLimit={MAX_EXTRA_WORK_LENGTH}
          readOnly={isLocked}
        />
      ) : (
        <Button
          variant="outline"
          size="medium"
          icon={Plus}
          label={t('signature.summary.addExtraWork')}
          onPress={() => setHasExtraWork(true)}
        />
      )}
    </Card>
  );
}
