import { randomInt } from 'node:crypto';
import sharp from 'sharp';

export { computeSha256 } from '../../functions/src/core/sha256';

/** Draws a window on a wall of random colour, so that each call returns different bytes. */
export function createJpeg(width = 640, height = 480) {
  const wallColor = `rgb(${randomInt(120, 256)},${randomInt(120, 256)},${randomInt(120, 256)})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="none">
    <rect width="400" height="300" fill="${wallColor}"/>
    <g transform="translate(${randomInt(20, 160)} ${randomInt(20, 70)})" stroke="white" stroke-width="10">
      <rect width="220" height="200" fill="lightblue"/><path d="M110 0v200M0 70h220"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}

export function createSignaturePng() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
    <rect width="600" height="300" fill="white"/>
    <path d="M60 220C120 ${randomInt(10, 60)} 170 60 140 200S260 80 270 170 350 110 380 170 480 150 ${randomInt(500, 580)} 130" fill="none" stroke="black" stroke-width="4"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
