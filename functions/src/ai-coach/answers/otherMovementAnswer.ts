import { isMovementId, type MovementId } from '@clubform/domain/movements';
import { compilePhrases } from '../language/phrasePattern';
import type { Draft, ScoredQuestion } from './draft';
import { getMovementName } from './wording';

const STRIKE_MOVEMENTS: MovementId[] = [
  'bat_swing',
  'golf_swing',
  'tennis_forehand',
  'tennis_serve',
  'badminton_smash',
  'volleyball_spike',
  'volleyball_serve',
];

/** The movements whose clips each word can describe. */
const MOVEMENTS_BY_NOUN: Record<string, MovementId[]> = {
  squat: ['squat', 'lunge', 'vertical_jump'],
  lunge: ['lunge'],
  'push up': ['push_up'],
  plank: ['plank', 'push_up'],
  sprint: ['sprint', 'running'],
  shot: ['basketball_shot', 'soccer_kick', ...STRIKE_MOVEMENTS],
  swing: ['soccer_kick', 'vertical_jump', ...STRIKE_MOVEMENTS],
  serve: ['tennis_serve', 'volleyball_serve'],
  spike: ['volleyball_spike'],
  pitch: ['overhand_throw'],
  throw: ['overhand_throw', 'basketball_shot'],
  kick: ['soccer_kick'],
  forehand: ['tennis_forehand'],
};

const ENTRIES = Object.entries(MOVEMENTS_BY_NOUN).map(([noun, movementIds]) => ({
  noun,
  movementIds,
  pattern: compilePhrases(`(my|his|her|their) ${noun}(s|es)?`),
}));

/** Keeps this clip's measurements from being offered as feedback on a different movement. */
export function answerOtherMovement({
  text,
  analysis: { movement_id },
}: ScoredQuestion): Draft | null {
  const named = ENTRIES.find(({ pattern }) => pattern.test(text));
  if (!named || !isMovementId(movement_id) || named.movementIds.includes(movement_id)) return null;
  return {
    intent: 'other_movement',
    observation: `This clip shows your ${getMovementName(movement_id)}, so I haven't measured your **${named.noun}**.`,
    advice: ['Upload a clip of it from the Videos tab, and ask me there.'],
  };
}
