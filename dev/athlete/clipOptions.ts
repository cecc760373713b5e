export type RenderedMovement = 'squat' | 'lunge' | 'push-up' | 'vertical-jump' | 'jump-shot';

/** A movement ignores the kinds that do not apply to it, such as hip-sag in a squat. */
export type FaultKind = 'trunk-lean' | 'shallow-depth' | 'hip-sag' | 'low-arms';

export interface Fault {
  kind: FaultKind;
  /** 1-based repetition numbers. Default: every repetition. */
  repetitions?: number[];
  /** 0 is correct form and 1, the default, is clearly out of range. */
  severity?: number;
}

export type FaultSeverities = Record<FaultKind, number>;

export const SKIN_TONES = {
  light: '#F0C3A0',
  medium: '#D9A070',
  tan: '#B97C4E',
  dark: '#8A5636',
} as const;
export type SkinTone = keyof typeof SKIN_TONES;

export interface ClipSpec {
  movement: RenderedMovement;
  durationSec: number;
  /** Repetitions share the duration equally; each key event is in the middle of its share. */
  repetitionCount: number;
  orientation: 'portrait' | 'landscape';
  /** The frame is 9:16 or 16:9. */
  shortSidePx: number;
  fps: number;
  /** #RRGGBB */
  jerseyColor: string;
  skinTone: SkinTone;
  hasPonytail: boolean;
  faults: Fault[];
  /** Draws the gym without any person. */
  isEmptyGym: boolean;
  /** A smaller teammate, behind the athlete and to the left. */
  secondPerson: 'none' | 'standing' | 'exercising';
}

export type ClipOptions = Partial<ClipSpec>;

const SECONDS_PER_REPETITION = 3;

export function resolveClipOptions(options: ClipOptions): ClipSpec {
  const durationSec = options.durationSec ?? 6;
  return {
    movement: options.movement ?? 'squat',
    durationSec,
    repetitionCount:
      options.repetitionCount ?? Math.max(1, Math.round(durationSec / SECONDS_PER_REPETITION)),
    orientation: options.orientation ?? 'portrait',
    shortSidePx: options.shortSidePx ?? 540,
    fps: options.fps ?? 30,
    jerseyColor: options.jerseyColor ?? '#2563EB',
    skinTone: options.skinTone ?? 'medium',
    hasPonytail: options.hasPonytail ?? false,
    faults: options.faults ?? [],
    isEmptyGym: options.isEmptyGym ?? false,
    secondPerson: options.secondPerson ?? 'none',
  };
}

export function getFaultSeverities(faults: Fault[], repetitionNumber: number): FaultSeverities {
  const severities = { 'trunk-lean': 0, 'shallow-depth': 0, 'hip-sag': 0, 'low-arms': 0 };
  for (const { kind, repetitions, severity = 1 } of faults) {
    if (!repetitions || repetitions.includes(repetitionNumber)) severities[kind] = severity;
  }
  return severities;
}
