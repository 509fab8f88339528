import { countFreePhotoSlots, MAX_PHOTOS_PER_JOB } from '@glazeday/domain/photo';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { JobDetail } from '../../../sync/engine-types';
import { JobLoader } from '../../jobs/components/JobLoader';
import { CaptureActions } from '../components/CaptureActions';
import { CaptureProblems } from '../components/CaptureProblems';
import { PhotoGrid } from '../components/PhotoGrid';
import { usePhotoCapture } from '../hooks/use-photo-capture';
import { PhotoReviewScreen } from './PhotoReviewScreen';

function JobPhotos({ detail: { job, photos } }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const capture = usePhotoCapture(job.id);
  const countedPhotos = photos.filter((photo) => photo.syncState !== 'rejected');

  if (capture.drafts.length > 0) {
    const freeSlotCount = countFreePhotoSlots(countedPhotos, capture.category);
    return (
      <PhotoReviewScreen street={job.street} capture={capture} freeSlotCount={freeSlotCount} />
    );
  }

  const problemCount = capture.problems.length;
  const problemBanners = problemCount > 0 ? <CaptureProblems problems={capture.problems} /> : null;

  return (
    <Screen
      title={t('photos.title')}
      subtitle={job.street}
      trailing={
        <Text variant="strong" color="accent">
          {t('photos.position', { position: countedPhotos.length, total: MAX_PHOTOS_PER_JOB })}
        </Text>
      }
      isScrollable={photos.length === 0}
      footer={
        <CaptureActions
          capture={capture}
          freeSlotCount={countFreePhotoSlots(countedPhotos, 'installation')}
        />
      }
    >
      {photos.length > 0 ? (
        // The key scrolls the grid back to its header when a problem appears.
        <PhotoGrid key={problemCount} photos={[...photos].reverse()} header={problemBanners} />
      ) : (
        <>
          {problemBanners}
          <EmptyState
            icon={Camera}
            title={t('photos.empty.title')}
            message={t('photos.empty.message')}
          />
        </>
      )}
    </Screen>
  );
}

export function PhotosScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <JobLoader jobId={jobId} title={t('photos.title')}>
      {(detail) => <JobPhotos key={jobId} detail={detail} />}
    </JobLoader>
  );
}
