import type { Sport } from './sports';

interface Movement {
  name: string;
  /** Labels that mean this movement in every sport, besides name. A plural "s" is implied. */
  synonyms: string[];
  filmingTip: string;
}

const ARM_SIDE_TIP = 'Film from your hitting-arm side, with room above your head for your reach.';

export const MOVEMENTS = {
  squat: {
    name: 'Squat',
    synonyms: [
      'air squat',
      'bodyweight squat',
      'back squat',
      'front squat',
      'goblet squat',
      'スクワット',
    ],
    filmingTip: 'Film from the side at hip height, with your whole body in view. Do 3 to 5 reps.',
  },
  lunge: {
    name: 'Lunge',
    synonyms: [
      'forward lunge',
      'front lunge',
      'reverse lunge',
      'walking lunge',
      'split squat',
      'ランジ',
    ],
    filmingTip: 'Film from the side, with both feet in view for the whole step. Do 3 to 5 reps.',
  },
  push_up: {
    name: 'Push-up',
    synonyms: ['press-up', '腕立て', '腕立て伏せ', 'プッシュアップ'],
    filmingTip: 'Put the phone low and to your side, so it sees you from head to heels.',
  },
  plank: {
    name: 'Plank',
    synonyms: [
      'plank hold',
      'front plank',
      'forearm plank',
      'elbow plank',
      'high plank',
      'プランク',
    ],
    filmingTip: 'Put the phone low and to your side, and hold for at least 10 seconds.',
  },
  vertical_jump: {
    name: 'Vertical jump',
    synonyms: [
      'jump',
      'vertical leap',
      'countermovement jump',
      'cmj',
      'squat jump',
      'jump squat',
      '垂直跳び',
      'ジャンプ',
    ],
    filmingTip: 'Film from the side with the phone held still, and leave room above your head.',
  },
  running: {
    name: 'Running',
    synonyms: [
      'run',
      'jog',
      'jogging',
      'running form',
      'distance running',
      'treadmill',
      'ランニング',
      'ジョギング',
    ],
    filmingTip: 'Film from the side, with your whole body in view for at least 6 steps.',
  },
  sprint: {
    name: 'Sprint',
    synonyms: [
      'sprinting',
      'dash',
      '50m',
      '60m',
      '100m',
      '200m',
      '100m sprint',
      'ダッシュ',
      'スプリント',
      '短距離走',
    ],
    filmingTip: 'Film from the side once you are at full speed, for at least 6 steps.',
  },
  basketball_shot: {
    name: 'Basketball shot',
    synonyms: [
      'jump shot',
      'jumper',
      'free throw',
      'foul shot',
      'set shot',
      'three-pointer',
      '3-pointer',
      'フリースロー',
      'ジャンプシュート',
    ],
    filmingTip: 'Film from your shooting-arm side, with your feet and your follow-through in view.',
  },
  bat_swing: {
    name: 'Bat swing',
    synonyms: [
      'batting',
      'baseball swing',
      'softball swing',
      'batting practice',
      'tee work',
      'バッティング',
    ],
    filmingTip: 'Film facing your chest from a safe distance, with both feet in view.',
  },
  overhand_throw: {
    name: 'Overhand throw',
    synonyms: [
      'baseball pitch',
      'baseball throw',
      'softball throw',
      'overarm throw',
      'fastball',
      'キャッチボール',
      '送球',
    ],
    filmingTip: 'Film from your throwing-arm side, with room in front of you for your stride.',
  },
  soccer_kick: {
    name: 'Soccer kick',
    synonyms: [
      'instep kick',
      'instep drive',
      'football kick',
      'soccer shot',
      'penalty',
      'penalty kick',
      'free kick',
      'goal kick',
      'corner kick',
      'インステップキック',
    ],
    filmingTip:
      'Film from your kicking-leg side, level with the ball, and include your last steps.',
  },
  volleyball_spike: {
    name: 'Volleyball spike',
    synonyms: ['spike', 'spiking', 'volleyball attack', 'volleyball hit', 'スパイク'],
    filmingTip: 'Film from your hitting-arm side, from your last steps to your landing.',
  },
  volleyball_serve: {
    name: 'Volleyball serve',
    synonyms: [
      'float serve',
      'jump serve',
      'jump float',
      'overhand serve',
      'フローターサーブ',
      'ジャンプサーブ',
    ],
    filmingTip: ARM_SIDE_TIP,
  },
  tennis_serve: {
    name: 'Tennis serve',
    synonyms: ['first serve', 'second serve', 'kick serve', 'slice serve', 'flat serve'],
    filmingTip: ARM_SIDE_TIP,
  },
  tennis_forehand: {
    name: 'Tennis forehand',
    synonyms: ['forehand groundstroke'],
    filmingTip: 'Film from your racket side, from your backswing to your finish.',
  },
  badminton_smash: {
    name: 'Badminton smash',
    synonyms: ['jump smash', 'badminton clear', 'overhead clear'],
    filmingTip: ARM_SIDE_TIP,
  },
  golf_swing: {
    name: 'Golf swing',
    synonyms: ['golf', 'golf drive', 'tee shot', 'iron shot', 'driver swing', 'ゴルフスイング'],
    filmingTip: 'Film facing your chest or from behind your hands, with the phone held still.',
  },
} satisfies Record<string, Movement>;

export type MovementId = keyof typeof MOVEMENTS;

export function isMovementId(value: string): value is MovementId {
  return Object.keys(MOVEMENTS).includes(value);
}

export const MOVEMENT_IDS = Object.keys(MOVEMENTS).filter(isMovementId);

const GENERAL_FILMING_TIP =
  'Keep the phone still and your whole body in view, and repeat the movement a few times.';

interface AmbiguousLabel {
  labels: string[];
  /** null selects the general check. */
  bySport: Partial<Record<Sport, MovementId | null>>;
  /** Applies when the sport is unknown or absent from bySport. */
  fallback: MovementId | null;
}

const AMBIGUOUS_LABELS: AmbiguousLabel[] = [
  {
    labels: ['serve', 'serving', 'service', 'サーブ'],
    bySport: { tennis: 'tennis_serve', volleyball: 'volleyball_serve' },
    fallback: null,
  },
  {
    labels: ['swing', 'full swing', 'スイング', '素振り'],
    bySport: { baseball: 'bat_swing', softball: 'bat_swing', golf: 'golf_swing' },
    fallback: null,
  },
  {
    labels: ['hit', 'hitting', 'attack', 'アタック'],
    bySport: { baseball: 'bat_swing', softball: 'bat_swing', volleyball: 'volleyball_spike' },
    fallback: null,
  },
  {
    // A softball pitch is underhand, and a golf pitch is a short shot.
    labels: ['pitch', 'pitches', 'pitching', 'ピッチング', '投球'],
    bySport: { softball: null, golf: null },
    fallback: 'overhand_throw',
  },
  {
    labels: ['throw', 'throwing', 'スローイング'],
    bySport: {
      track_and_field: null,
      martial_arts: null,
      soccer: null,
      basketball: null,
      dance: null,
    },
    fallback: 'overhand_throw',
  },
  {
    labels: ['shot', 'shoot', 'shooting', 'シュート'],
    bySport: { basketball: 'basketball_shot', soccer: 'soccer_kick', golf: 'golf_swing' },
    fallback: null,
  },
  { labels: ['kick', 'kicking', 'キック'], bySport: { soccer: 'soccer_kick' }, fallback: null },
  {
    labels: ['forehand', 'forehand drive', 'フォアハンド'],
    bySport: { table_tennis: null, badminton: null },
    fallback: 'tennis_forehand',
  },
  {
    labels: ['smash', 'smashes', 'スマッシュ'],
    bySport: { table_tennis: null, tennis: null, volleyball: 'volleyball_spike' },
    fallback: 'badminton_smash',
  },
  { labels: ['clear', 'クリア'], bySport: { badminton: 'badminton_smash' }, fallback: null },
  { labels: ['drive', 'driver', 'ドライバー'], bySport: { golf: 'golf_swing' }, fallback: null },
];

/** The key under which labels that differ only in width, case, spacing or hyphens are equal. */
export function normalizeMovementLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-\u2010-\u2015\u2212・]/g, '');
}

function includesLabel(candidates: string[], label: string): boolean {
  const key = normalizeMovementLabel(label);
  return candidates
    .map(normalizeMovementLabel)
    .some((candidate) => key === candidate || key === `${candidate}s`);
}

/** Returns null for a label that gets the general check. */
export function matchMovement(label: string, sport: Sport | null): MovementId | null {
  const ambiguous = AMBIGUOUS_LABELS.find(({ labels }) => includesLabel(labels, label));
  if (ambiguous) {
    const sportMatch = sport === null ? undefined : ambiguous.bySport[sport];
    return sportMatch === undefined ? ambiguous.fallback : sportMatch;
  }
  const match = MOVEMENT_IDS.find((id) =>
    includesLabel([MOVEMENTS[id].name, ...MOVEMENTS[id].synonyms], label),
  );
  return match ?? null;
}

export function getFilmingTip(label: string, sport: Sport | null): string {
  const movementId = matchMovement(label, sport);
  return movementId === null ? GENERAL_FILMING_TIP : MOVEMENTS[movementId].filmingTip;
}
