import { expect, test } from 'vitest';
import { countFreePhotoSlots } from './photo';

function buildDamagePhotos(count) {
  return Array.from({ length: count }, () => ({ category: 'damage' }));
}

test('a damage photo cannot take the last slot while the installation photo is missing', () => {
  expect(countFreePhotoSlots(buildDamagePhotos(39), 'damage')).toBe(0);
});

test('an installation photo can take the last slot', () => {
  expect(countFreePhotoSlots(buildDamagePhotos(39), 'installation')).toBe(1);
});

test('a damage photo can take the last slot once an installation photo exists', () => {
  const photos = [...buildDamagePhotos(38), { category: 'installation' }];
  expect(countFreePhotoSlots(photos, 'damage')).toBe(1);
});
