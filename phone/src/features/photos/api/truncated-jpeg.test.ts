import { expect, test } from 'vitest';
import { createJpeg, createSignaturePng } from '../../../../../test/support/images';
import { isTruncatedJpeg } from './truncated-jpeg';

const jpeg = await createJpeg(64, 48);

test('a complete JPEG is not truncated', () => {
  expect(isTruncatedJpeg(jpeg)).toBe(false);
});

test('a JPEG cut at any length is truncated', () => {
  for (let length = 2; length < jpeg.length; length++) {
    expect(isTruncatedJpeg(jpeg.subarray(0, length)), `length ${length}`).toBe(true);
  }
});

test('a JPEG with an appended video is not truncated', () => {
  expect(isTruncatedJpeg(Buffer.concat([jpeg, Buffer.from('ftypmp42')]))).toBe(false);
});

test('the end marker of an EXIF thumbnail does not hide a truncation', () => {
  const exifSegment = Buffer.from([0xff, 0xe1, 0x00, 0x06, 0xff, 0xd8, 0xff, 0xd9]);
  const bytes = Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2, -20)]);

  expect(isTruncatedJpeg(bytes)).toBe(true);
});

test('another image format is not a truncated JPEG', async () => {
  expect(isTruncatedJpeg(await createSignaturePng())).toBe(false);
});
