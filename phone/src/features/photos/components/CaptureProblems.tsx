import { MAX_PHOTOS_PER_JOB } from '@glazeday/domain/photo';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { CaptureProblem } from '../capture-store';

/** One banner for each type of problem, with the files that it concerns. */
export function CaptureProblems({ problems }: { problems: CaptureProblem[] }) {
  const { t } = useTranslation();
  const types = [...new Set(problems.map((problem) => problem.type))];

  return (
    <View className="gap-3">
      {types.map((type) => {
        const fileNames = problems
          .filter((problem) => problem.type === type)
          .flatMap((problem) => problem.fileName ?? []);
        return (
          <Banner key={type} message={t(`photos.problem.${type}`, { limit: MAX_PHOTOS_PER_JOB })}>
            {fileNames.length > 0 && <Text numberOfLines={3}>{fileNames.join(', ')}</Text>}
            {type === 'camera_denied' && (
              <Button
                variant="outline"
                size="medium"
                label={t('photos.openSettings')}
                onPress={() => void openSettings()}
              />
            )}
          </Banner>
        );
      })}
    </View>
  );
}
