import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

const SKELETON_CARD_COUNT = 3;

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View className="h-7 w-1/3 rounded-full bg-ground" />
          <View className="h-5 w-4/5 rounded-md bg-line" />
          <View className="h-4 w-1/2 rounded-md bg-ground" />
        </Card>
      ))}
    </View>
  );
}
