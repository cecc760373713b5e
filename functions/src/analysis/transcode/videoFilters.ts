import type { ClipInfo } from './probeClip';
import type { RenditionFormat } from './renditionFormat';

/** Keyed by HDR transfer function. */
const TONE_MAPPING_FILTERS: Record<string, string[]> = {
  // HLG, also the base layer of the iPhone's Dolby Vision. Its curve is designed to compress
  // highlights on an SDR display, so only the gamut is converted.
  'arib-std-b67': ['colorspace=iall=bt2020:irange=tv:all=bt709:range=tv:format=yuv420p'],
  // PQ (HDR10), with reference white at 203 cd/m².
  smpte2084: [
    'zscale=tin=smpte2084:min=bt2020nc:pin=bt2020:rin=tv:t=linear:p=bt709:npl=203',
    'format=gbrpf32le',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
    'format=yuv420p',
  ],
};

/** The colormatrix filter's name for each matrix that is not BT.709. */
const COLOR_MATRIX_NAMES: Record<string, string> = {
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  bt2020nc: 'bt2020',
};

function getColorFilters({ colorTransfer = '', colorMatrix = '' }: ClipInfo): string[] {
  const toneMappingFilters = TONE_MAPPING_FILTERS[colorTransfer];
  if (toneMappingFilters) return ['format=yuv420p10le', ...toneMappingFilters];
  const matrixName = COLOR_MATRIX_NAMES[colorMatrix];
  return ['format=yuv420p', ...(matrixName ? [`colormatrix=${matrixName}:bt709`] : [])];
}

/**
 * Gives constant-rate, limited-range BT.709 yuv420p. ffmpeg applies the rotation itself. Frames
 * are dropped and scaled first, so that the colour filters have the least to do.
 */
export function getVideoFilters(clip: ClipInfo, { width, height, fps }: RenditionFormat): string[] {
  return [
    `fps=${fps}:start_time=0`,
    `scale=${width}:${height}:flags=bilinear:out_range=tv`,
    ...getColorFilters(clip),
    'setsar=1',
    'sidedata=mode=delete',
  ];
}
