import type { MovementId } from '@clubform/domain/movements';
import {
  LUNGE,
  PLANK,
  PUSH_UP,
  RUNNING,
  SPRINT,
  SQUAT,
  VERTICAL_JUMP,
} from './conditioningMotions';
import type { Motion } from './generateTrack';
import {
  BADMINTON_SMASH,
  TENNIS_SERVE,
  VOLLEYBALL_SERVE,
  VOLLEYBALL_SPIKE,
} from './overheadMotions';
import {
  BASKETBALL_SHOT,
  BAT_SWING,
  GOLF_SWING,
  OVERHAND_THROW,
  SOCCER_KICK,
  TENNIS_FOREHAND,
} from './skillMotions';

/** Each movement performed with every checkpoint in range. */
export const MOTIONS: Record<MovementId, Motion> = {
  squat: SQUAT,
  lunge: LUNGE,
  push_up: PUSH_UP,
  plank: PLANK,
  vertical_jump: VERTICAL_JUMP,
  running: RUNNING,
  sprint: SPRINT,
  basketball_shot: BASKETBALL_SHOT,
  bat_swing: BAT_SWING,
  overhand_throw: OVERHAND_THROW,
  soccer_kick: SOCCER_KICK,
  volleyball_spike: VOLLEYBALL_SPIKE,
  volleyball_serve: VOLLEYBALL_SERVE,
  tennis_serve: TENNIS_SERVE,
  tennis_forehand: TENNIS_FOREHAND,
  badminton_smash: BADMINTON_SMASH,
  golf_swing: GOLF_SWING,
};
