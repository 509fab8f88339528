import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { SelectedStep } from '../hooks/use-step-flow';

interface MissingDocumentsSheetProps extends SelectedStep {
  onClose: () => void;
}

export function MissingDocumentsSheet({ job, rule, missing, onClose }: MissingDocumentsSheetProps) {
  const { t } = useTranslation();
  const needsPhoto = missing.includes('photo');
  const needsSignature = missing.includes('signature');
  const photo = t(`steps.missing.${rule.step === 'completed' ? 'installationPhoto' : 'photo'}`);

  function getMissingItems(): string {
    if (needsPhoto && needsSignature) return t('steps.missing.photoAndSignature', { photo });
    return needsPhoto ? photo : t('steps.missing.signature');
  }

  function openScreen(screen: 'photos' | 'signature') {
    onClose();
    router.navigate(`/job/${job.id}/${screen}`);
  }

  return (
    <Sheet title={t('steps.missing.title')} onClose={onClose}>
      <Banner tone="time" message={t('steps.missing.message', { items: getMissingItems() })} />
      <Text color="ink-muted">
        {t('steps.missing.hint', { step: t(`jobs.step.${rule.step}`) })}
      </Text>
      <View className="gap-2">
        {needsPhoto && (
          <Button
            icon={Camera}
            label={t('steps.missing.addPhoto')}
            onPress={() => openScreen('photos')}
          />
        )}
        {needsSignature && (
          <Button
            variant={needsPhoto ? 'outline' : 'primary'}
            icon={PenLine}
            label={t('steps.missing.addSignature')}
            onPress={() => openScreen('signature')}
          />
        )}
      </View>
    </Sheet>
  );
}
