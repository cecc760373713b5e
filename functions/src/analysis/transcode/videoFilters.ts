import type { ClipInfo } from './probeClip';
import type { RenditionFormat } from './renditionFormat';

/** PQ (HDR10) and HLG, which is also the base layer of the iPhone's Dolby Vision. */
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];

/** The colormatrix filter's name for each matrix that is not BT.709. */
const COLOR_MATRIX_NAMES: Record<string, string> = {
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  bt2020nc: 'bt2020',
};

/** 203 cd/m² is the reference white of HDR (ITU-R BT.2408). */
function getToneMappingFilters(transfer: string): string[] {
  return [
    'format=yuv420p10le',
    `zscale=tin=${transfer}:min=bt2020nc:pin=bt2020:rin=tv:t=linear:p=bt709:npl=203`,
    'format=gbrpf32le',
    'tonemap=mobius:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
    'format=yuv420p',
  ];
}

function getColorFilters({ colorTransfer = '', colorMatrix = '' }: ClipInfo): string[] {
  if (HDR_TRANSFERS.includes(colorTransfer)) return getToneMappingFilters(colorTransfer);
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
