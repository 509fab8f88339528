import { useLocalSearchParams } from 'expo-router';
import { JobDetailScreen } from '../../../../src/features/jobs/screens/JobDetailScreen';

export default function JobDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobDetailScreen key={id} jobId={id} />;
}
