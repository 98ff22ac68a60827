import { mkdir } from 'node:fs/promises';
import { CUISINES, type Cuisine } from '@restaurant-list/core/cuisine';
import sharp from 'sharp';
import { CLUSTER_LABELS } from '../src/features/map/canvas/cluster-labels';
import { CUISINE_COLORS } from '../src/ui/cuisine-colors';
import { CUISINE_GLYPHS } from './cuisine-glyphs.mjs';

const OUTPUT_DIRECTORY = 'assets/markers';

function drawCuisineBadge(cuisine: Cuisine): string {
  return `
    <g color="${CUISINE_COLORS[cuisine]}" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="20" cy="20" r="20" fill="currentColor"/>
      <g transform="translate(6.2 6.2) scale(1.15)">${CUISINE_GLYPHS[cuisine].join('')}</g>
    </g>`;
}

function drawClusterBadge(label: string): string {
  const fontSize = 22 - 2 * label.length;
  return `
    <circle cx="20" cy="20" r="20" fill="#342E2B"/>
    <text x="20" y="${20 + fontSize * 0.36}" fill="white" text-anchor="middle"
      font-family="Helvetica, Arial" font-weight="bold" font-size="${fontSize}">${label}</text>`;
}

async function writeImage(name: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="160" viewBox="0 0 40 40">${content}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const cuisine of CUISINES) await writeImage(cuisine, drawCuisineBadge(cuisine));
for (const { minCount, label } of CLUSTER_LABELS) {
  await writeImage(`cluster-${minCount}`, drawClusterBadge(label));
}
