import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/app';
const LIGHT_TINT = '#B93C0B';
const DARK_TINT = '#FF8F5A';

// Android's launcher masks may crop everything outside the middle 61% of an adaptive icon.
const ADAPTIVE_ICON_SCALE = 0.7;

/** A map pin with a fork cut out of it, centred on a 100 × 100 grid. */
function drawMark(color: string, scale = 1): string {
  return `
    <mask id="mark">
      <path d="M50 16a27 27 0 0 1 27 27c0 16-13 31-24.2 41.1a4.2 4.2 0 0 1-5.6 0C36 74 23 59 23 43a27 27 0 0 1 27-27z" fill="white"/>
      <path d="M42.8 28.5V42M50 28.5V42M57.2 28.5V42" stroke="black" stroke-width="3.6" stroke-linecap="round"/>
      <path d="M41 41h18v1.5a9 9 0 0 1-6.7 8.7l.7 17.3a3 3 0 0 1-6 0l.7-17.3a9 9 0 0 1-6.7-8.7z" fill="black"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect width="100" height="100" fill="${color}" mask="url(#mark)"/>
    </g>`;
}

function drawTile(cornerRadius: number): string {
  return `
    <linearGradient id="tint" x1="0" y1="-0.6" x2="0" y2="1">
      <stop stop-color="${DARK_TINT}"/>
      <stop offset="1" stop-color="${LIGHT_TINT}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#tint)"/>`;
}

async function writeImage(name: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeImage('icon', 1024, drawTile(0) + drawMark('white'));
await writeImage('adaptive-icon', 1024, drawMark('white', ADAPTIVE_ICON_SCALE));
await writeImage('mark-light', 1024, drawMark(LIGHT_TINT));
await writeImage('mark-dark', 1024, drawMark(DARK_TINT));
await writeImage('favicon', 96, drawTile(22) + drawMark('white', 1.15));
