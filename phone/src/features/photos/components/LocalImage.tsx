import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

interface LocalImageProps {
  uri: string | undefined;
  contentFit: ImageContentFit;
}

/** Fills its parent, which carries the accessibility label. */
export function LocalImage({ uri, contentFit }: LocalImageProps) {
  return (
    <View aria-hidden className="flex-1">
      <Image
        source={uri}
        recyclingKey={uri}
        contentFit={contentFit}
        // A disk cache would keep a copy after the photo is deleted.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
