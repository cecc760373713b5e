import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../../constants/colors';
import { LOGO } from '../../constants/logo';
import { ROOT_DIRECTORY } from '../stack/paths';

// Draws assets/ from constants/logo.ts. Run it with `npx tsx dev/commands/renderIcons.ts`.

const { accent, 'on-accent': ink, 'on-scrim': white } = PALETTES.dark;

function drawTile(cornerRadius: number): string {
  return `<rect width="${LOGO.size}" height="${LOGO.size}" rx="${cornerRadius}" fill="${accent}"/>`;
}

function drawAthlete(color: string, scale: number): string {
  const offset = (LOGO.size * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    <circle cx="${LOGO.head.cx}" cy="${LOGO.head.cy}" r="${LOGO.head.r}" fill="${color}"/>
    <path d="${LOGO.bodyPath}" fill="none" stroke="${color}" stroke-width="${LOGO.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/></g>`;
}

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, content: drawTile(0) + drawAthlete(ink, 0.95) },
  // Android may crop everything outside the central two thirds.
  { fileName: 'adaptive-icon.png', sizePx: 1024, content: drawAthlete(ink, 0.66) },
  {
    fileName: 'splash-icon.png',
    sizePx: 512,
    content: drawTile(LOGO.cornerRadius) + drawAthlete(ink, 1),
  },
  { fileName: 'notification-icon.png', sizePx: 96, content: drawAthlete(white, 1.2) },
];

for (const { fileName, sizePx, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${LOGO.size} ${LOGO.size}">${content}</svg>`;
  void sharp(Buffer.from(svg)).toFile(path.join(ROOT_DIRECTORY, 'assets', fileName));
}
