import type { Photo } from '@glazeday/domain/photo';
import type { Signature } from '@glazeday/domain/signature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useMediaUri } from '../../../queries/hooks';
import { LocalImage } from '../../photos/components/LocalImage';
import type { HistoryEntry } from '../history';
import { StepDetailsView } from './StepDetailsView';

const MAX_THUMBNAIL_COUNT = 3;

function Thumbnail({ photo }: { photo: Photo }) {
  const { data: uri, isError } = useMediaUri(photo.id, 'thumbnail');
  if (isError) return null;
  return (
    <View className="h-14 w-14 overflow-hidden rounded-lg bg-ground">
      <LocalImage uri={uri} contentFit="cover" />
    </View>
  );
}

function SignatureContent({ signature }: { signature: Signature }) {
  const { t } = useTranslation();
  const { data: uri, isError } = useMediaUri(signature.id, 'original');
  const { reservations, summary } = signature;
  return (
    <>
      {reservations !== '' && (
        <Text color="time">{t('jobs.history.reservations', { text: reservations })}</Text>
      )}
      {summary.extraWork !== '' && (
        <Text>{t('jobs.history.extraWork', { text: summary.extraWork })}</Text>
      )}
      {!isError && (
        <View className="h-20 overflow-hidden rounded-lg border border-line">
          <LocalImage uri={uri} contentFit="contain" />
        </View>
      )}
    </>
  );
}

export function HistoryEntryContent({ entry }: { entry: HistoryEntry }) {
  switch (entry.kind) {
    case 'feedback':
      return <StepDetailsView details={entry.record} />;
    case 'signature':
      return <SignatureContent signature={entry.record} />;
    case 'photo':
      return (
        <View className="flex-row gap-2">
          {entry.photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo) => (
            <Thumbnail key={photo.id} photo={photo} />
          ))}
        </View>
      );
  }
}
