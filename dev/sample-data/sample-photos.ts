import type { Photo } from '@glazeday/domain/photo';
import sharp from 'sharp';

interface SamplePhoto {
  category: Photo['category'];
  /** The visible part of the 400 × 300 drawing. */
  viewBox: string;
}

export const SAMPLE_PHOTOS: SamplePhoto[] = [
  { category: 'damage', viewBox: '0 0 400 300' },
  { category: 'damage', viewBox: '56 70 180 135' },
  { category: 'installation', viewBox: '0 0 400 300' },
  { category: 'installation', viewBox: '30 130 200 150' },
];

const CRACKS = `<g fill="none" stroke="white" stroke-width="0.9" stroke-linejoin="round">
  <path d="M142 138l-22-38-8-54M142 138l18-44 22-48M142 138l40-16 38-26M142 138l44 22 34 6M142 138l20 46 4 48M142 138l-24 42-26 52M142 138l-36 10-30 16M142 138l-38-20-28-8"/>
  <path d="M120 100l40-6 22 28 4 38-24 24-44-4-12-32-2-30zM131 119l20-3 11 14 2 19-12 12-22-2-6-16-1-15z"/>
  <path d="M136 128l11-2 5 8 2 10-8 5-10-1-4-8z" fill="darkslategray"/></g>`;

/** Draws a window in a brick wall, with a cracked pane for the category `damage`. */
export function drawSamplePhoto({ category, viewBox }: SamplePhoto): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1536" viewBox="${viewBox}">
    <pattern id="bricks" width="44" height="28" patternUnits="userSpaceOnUse">
      <path d="M0 7h44M0 21h44M11 7v14M33 0v7M33 21v7" stroke="linen" stroke-width="1.2"/>
    </pattern>
    <linearGradient id="glass" x2="0.3" y2="1">
      <stop stop-color="lightsteelblue"/><stop offset="1" stop-color="darkslategray"/>
    </linearGradient>
    <rect width="400" height="300" fill="tan"/>
    <rect width="400" height="300" fill="url(#bricks)" opacity="0.6"/>
    <path d="M61 31h278v216h9v15H52v-15h9z" opacity="0.2"/>
    <rect x="64" y="34" width="272" height="210" fill="whitesmoke"/>
    <path d="M76 46h144v186H76zM232 46h92v56h-92zM232 112h92v120h-92z" fill="url(#glass)" stroke="dimgray"/>
    <path d="M76 150L170 46h34L76 188zM232 200l80-88h12v14l-92 101z" fill="white" opacity="0.14"/>
    <rect x="52" y="244" width="296" height="11" fill="gainsboro"/>
    ${category === 'damage' ? CRACKS : ''}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
