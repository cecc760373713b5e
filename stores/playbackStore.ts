import type { Finding } from '@clubform/domain/documents/analysis';
import { clamp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import {
  getDisplayedFrameIndex,
  getNearestFrameIndex,
  type FrameRange,
} from '@/lib/playback/frames';

const PLAYBACK_SPEEDS = [1, 0.5, 0.25];

export type FindingKind = 'strength' | 'improvement';

export interface Highlight {
  finding: Finding;
  kind: FindingKind;
}

export interface PlaybackState {
  fps: number;
  range: FrameRange;
  frameIndex: number;
  /** Increments whenever the player must move to frameIndex. */
  seekCount: number;
  isPlaying: boolean;
  isScrubbing: boolean;
  speed: number;
  isMuted: boolean;
  isSkeletonVisible: boolean;
  /** The finding whose frame is shown; any other movement of the playhead clears it. */
  highlight: Highlight | null;

  play(): void;
  pause(): void;
  togglePlaying(): void;
  seekToFrame(frameIndex: number): void;
  pauseAtTime(timeSec: number): void;
  stepFrames(stepCount: number): void;
  showFinding(highlight: Highlight): void;
  cycleSpeed(): void;
  /** Called by the player as it advances. */
  reportTime(timeSec: number): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/**
 * The playback state of one clip. A video player follows it (see connectPlayer), so the position
 * survives replacing the player, and each component subscribes only to the values that it draws.
 */
export function createPlaybackStore(fps: number, frameCount: number): PlaybackStore {
  return createStore<PlaybackState>((set, get) => {
    function moveToFrame(frameIndex: number, changes: Partial<PlaybackState> = {}): void {
      const { range, seekCount } = get();
      set({
        frameIndex: clamp(frameIndex, range.first, range.last),
        seekCount: seekCount + 1,
        highlight: null,
        ...changes,
      });
    }

    return {
      fps,
      range: { first: 0, last: frameCount - 1 },
      frameIndex: 0,
      seekCount: 0,
      isPlaying: false,
      isScrubbing: false,
      speed: 1,
      isMuted: false,
      isSkeletonVisible: true,
      highlight: null,

      play(): void {
        const { frameIndex, range } = get();
        if (frameIndex >= range.last) moveToFrame(range.first, { isPlaying: true });
        else set({ isPlaying: true, highlight: null });
      },
      pause(): void {
        // The player stops slightly after its last report, so it seeks back to the drawn frame.
        if (get().isPlaying) moveToFrame(get().frameIndex, { isPlaying: false });
      },
      togglePlaying: () => (get().isPlaying ? get().pause() : get().play()),
      seekToFrame: (frameIndex) => moveToFrame(frameIndex),
      pauseAtTime: (timeSec) =>
        moveToFrame(getNearestFrameIndex(timeSec, fps), { isPlaying: false }),
      stepFrames: (stepCount) => moveToFrame(get().frameIndex + stepCount, { isPlaying: false }),
      showFinding: (highlight) =>
        moveToFrame(getNearestFrameIndex(highlight.finding.t_sec, fps), {
          isPlaying: false,
          highlight,
        }),
      cycleSpeed: () =>
        set({ speed: PLAYBACK_SPEEDS[PLAYBACK_SPEEDS.indexOf(get().speed) + 1] ?? 1 }),
      reportTime(timeSec): void {
        const { isPlaying, isScrubbing, range } = get();
        if (!isPlaying || isScrubbing) return;
        const frameIndex = getDisplayedFrameIndex(timeSec, fps);
        if (frameIndex > range.last) moveToFrame(range.last, { isPlaying: false });
        else if (frameIndex !== get().frameIndex) set({ frameIndex });
      },
    };
  });
}

/** Whole seconds, so that a subscriber re-renders once a second instead of on every frame. */
export function selectElapsedWholeSec({ frameIndex, range, fps }: PlaybackState): number {
  return Math.floor((frameIndex - range.first) / fps);
}

export function selectDurationSec({ range, fps }: PlaybackState): number {
  return Math.round((range.last - range.first + 1) / fps);
}

export function selectTimeSec({ frameIndex, fps }: PlaybackState): number {
  return frameIndex / fps;
}
