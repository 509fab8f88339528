import type { Photo } from '@glazeday/domain/photo';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

// With the tiles' 6 px margin, the padding makes up the 20 px gutter.
const styles = StyleSheet.create({ content: { padding: 14 }, header: { margin: 6 } });

interface PhotoGridProps {
  photos: Photo[];
  header: ReactElement | null;
}

export function PhotoGrid({ photos, header }: PhotoGridProps) {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find((photo) => photo.id === openPhotoId);

  return (
    <>
      <FlashList
        data={photos}
        numColumns={2}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item, index }) => (
          <PhotoTile photo={item} index={index} onPress={() => setOpenPhotoId(item.id)} />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {openPhoto && (
        <PhotoViewer
          photos={photos}
          photo={openPhoto}
          onSelect={(photo) => setOpenPhotoId(photo.id)}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}
