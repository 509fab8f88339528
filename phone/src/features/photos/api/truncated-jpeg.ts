const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const MARKER_LENGTH = 2;

/** Skips the header segments, because an EXIF thumbnail has an end marker of its own. */
function findScanOffset(bytes: Uint8Array): number {
  let offset = MARKER_LENGTH;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] ?? 0) * 256 + (bytes[offset + 3] ?? 0);
    offset += isFillByte ? 1 : MARKER_LENGTH + segmentLength;
  }
  return offset;
}

/**
 * System decoders fill the missing part of a truncated JPEG with grey and report success.
 * The end marker need not be last: a motion photo appends its video.
 */
export function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return false;

  let offset = bytes.indexOf(MARKER_PREFIX, findScanOffset(bytes));
  while (offset !== -1 && bytes[offset + 1] !== END_OF_IMAGE) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset === -1;
}
