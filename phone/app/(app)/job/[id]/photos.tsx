import { useLocalSearchParams } from 'expo-router';
import { PhotosScreen } from '../../../../src/features/photos/screens/PhotosScreen';

export default function PhotosRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotosScreen jobId={id} />;
}
