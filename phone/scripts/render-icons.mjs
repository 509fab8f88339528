// Renders the PNG files in assets/ from mark.svg: node phone/scripts/render-icons.mjs
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ICON_SIZE_PX = 1024;
const assetDirectory = path.join(import.meta.dirname, '../assets');
const mark = await readFile(path.join(assetDirectory, 'mark.svg'), 'utf8');
const panes = mark.replace(/<rect[^>]*>/, '');

function renderSvg(svg) {
  return sharp(Buffer.from(svg)).resize(ICON_SIZE_PX, ICON_SIZE_PX);
}

// iOS rounds the corners itself and refuses an alpha channel.
await renderSvg(mark.replace(/ rx="\d+"/, ''))
  .removeAlpha()
  .toFile(path.join(assetDirectory, 'icon.png'));

// Android's launcher masks guarantee only the central 66 of 108 dp.
await renderSvg(panes.replace('viewBox="0 0 64 64"', 'viewBox="-16 -16 96 96"')).toFile(
  path.join(assetDirectory, 'adaptive-icon.png'),
);

await renderSvg(panes).toFile(path.join(assetDirectory, 'splash-icon.png'));
