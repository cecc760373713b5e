import { range } from 'es-toolkit';
import type { SceneLayout } from './scene';

// Centimetres from the athlete's floor line. The extent exceeds every camera framing.
const EXTENT = 600;
const WALL_BASE = -42;
const PADDING_HEIGHT = 52;

function drawWindow(x: number): string {
  return `<rect x="${x}" y="-262" width="74" height="62" rx="2" fill="url(#daylight)" stroke="#3D4B5E" stroke-width="2.5"/>
    <path d="M${x + 37} -262v62M${x} -231h74" stroke="#3D4B5E" stroke-width="1.6"/>`;
}

export function drawGym({ width, athlete }: SceneLayout): string {
  const paddingTop = WALL_BASE - PADDING_HEIGHT;
  const paddingSeams = range(-EXTENT, EXTENT, 46).map((x) => `M${x} ${paddingTop}V${WALL_BASE}`);
  const boardSeams = range(-EXTENT, EXTENT, 13).map((x) => `M${x} ${WALL_BASE}L${x * 3.2} 240`);
  return `<g transform="translate(${width / 2} ${athlete.origin.y}) scale(${athlete.scale})">
    <defs>
      <linearGradient id="wall" gradientUnits="userSpaceOnUse" x2="0" y1="-300" y2="${paddingTop}">
        <stop stop-color="#55657B"/><stop offset="1" stop-color="#8494A5"/>
      </linearGradient>
      <linearGradient id="floor" gradientUnits="userSpaceOnUse" x2="0" y1="${WALL_BASE}" y2="80">
        <stop stop-color="#AE7C48"/><stop offset="1" stop-color="#DBAB6E"/>
      </linearGradient>
      <linearGradient id="daylight" x2="0" y2="1">
        <stop stop-color="#8FB0CF"/><stop offset="1" stop-color="#C5D6E4"/>
      </linearGradient>
    </defs>
    <rect x="${-EXTENT}" y="${-EXTENT}" width="${2 * EXTENT}" height="${2 * EXTENT}" fill="url(#wall)"/>
    ${range(-EXTENT + 13, EXTENT, 100)
      .map(drawWindow)
      .join('')}
    <rect x="${-EXTENT}" y="${paddingTop}" width="${2 * EXTENT}" height="${PADDING_HEIGHT}" fill="#4A5C75"/>
    <path d="${paddingSeams.join('')}" stroke="#3C4C62" stroke-width=".8"/>
    <path d="M${-EXTENT} ${paddingTop}H${EXTENT}" stroke="#C9D2DC" stroke-width="1.6"/>
    <rect x="${-EXTENT}" y="${WALL_BASE}" width="${2 * EXTENT}" height="${EXTENT}" fill="url(#floor)"/>
    <path d="${boardSeams.join('')}" stroke="#6B421C" stroke-opacity=".16" stroke-width=".4"/>
    <path d="M${-EXTENT} ${WALL_BASE}H${EXTENT}" stroke="#2C3748" stroke-width="2.4"/>
    <path d="M${-EXTENT} 28L${EXTENT} 2" stroke="#FBF3E4" stroke-opacity=".85" stroke-width="1.6"/>
  </g>`;
}
