import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns the URI of a temporary PNG file that shows the view. */
export async function captureSignature(viewRef: RefObject<View | null>): Promise<string> {
  // view-shot's own files are outside the cache directory, where a wipe would not delete them.
  const dataUri = await captureRef(viewRef, {
    format: 'png',
    result: 'data-uri',
    // iOS's default renderer can fail for a view that is scrolled off the screen.
    useRenderInContext: true,
  });
  const context = ImageManipulator.manipulate(dataUri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  image.release();
  context.release();
  return uri;
}
