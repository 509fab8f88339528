import { activationFormSchema, type ActivationForm } from '@glazeday/domain/api/device';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useEngine, usePorts } from '../../../root/app-context';

export function ActivationScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const { reportError } = usePorts();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(activationFormSchema),
    defaultValues: { code: '', deviceName: Constants.deviceName ?? '' },
  });
  const activation = useMutation({
    mutationFn: (form: ActivationForm) => engine.activate(form),
    onError: (error) => reportError(error),
  });
  const outcome = activation.data;

  function submitForm() {
    if (!activation.isPending) void handleSubmit((form) => activation.mutate(form))();
  }

  return (
    <Screen
      title={t('common.appName')}
      leading={<BrandMark />}
      footer={
        <>
          {activation.isError && <Banner message={t('common.saveFailed')} />}
          {outcome && outcome !== 'activated' && (
            <Banner message={t(`activation.errors.${outcome}`)} />
          )}
          <Button
            label={t('activation.submit')}
            isBusy={activation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text role="heading" aria-level={2} variant="display" className="mt-2">
        {t('activation.title')}
      </Text>
      <Text color="ink-muted">{t('activation.introduction')}</Text>
      <Card className="mt-2">
        <TextField
          control={control}
          name="code"
          label={t('activation.code')}
          hint={t('activation.codeHint')}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('deviceName')}
        />
        <TextField
          control={control}
          name="deviceName"
          label={t('activation.deviceName')}
          hint={t('activation.deviceNameHint')}
          className="mt-2"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
    </Screen>
  );
}
