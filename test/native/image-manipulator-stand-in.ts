import { createCacheFile } from './files';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Returns the upright size of the image at a URI. */
export const decodeImage = jest.fn(() => ({ width: 4000, height: 3000 }));

/** In place of pixels, a saved file holds its size and encoder options as JSON. */
function createImage(size) {
  return {
    ...size,
    release() {},
    saveAsync: async (options) => ({
      ...size,
      uri: createCacheFile('ImageManipulator', JSON.stringify({ ...size, ...options })).uri,
    }),
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = decodeImage(uri);
    const context = {
      resize(targetSize) {
        size = targetSize;
        return context;
      },
      renderAsync: async () => createImage(size),
      release() {},
    };
    return context;
  },
};
