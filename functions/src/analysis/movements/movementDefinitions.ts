import type { MovementId } from '@clubform/domain/movements';
import type { MovementDefinition } from './definition';
import { BADMINTON_SMASH } from './definitions/badmintonSmash';
import { BASKETBALL_SHOT } from './definitions/basketballShot';
import { BAT_SWING } from './definitions/batSwing';
import { GENERAL_CHECK } from './definitions/general';
import { GOLF_SWING } from './definitions/golfSwing';
import { LUNGE } from './definitions/lunge';
import { OVERHAND_THROW } from './definitions/overhandThrow';
import { PLANK } from './definitions/plank';
import { PUSH_UP } from './definitions/pushUp';
import { RUNNING } from './definitions/running';
import { SOCCER_KICK } from './definitions/soccerKick';
import { SPRINT } from './definitions/sprint';
import { SQUAT } from './definitions/squat';
import { TENNIS_FOREHAND } from './definitions/tennisForehand';
import { TENNIS_SERVE } from './definitions/tennisServe';
import { VERTICAL_JUMP } from './definitions/verticalJump';
import { VOLLEYBALL_SERVE } from './definitions/volleyballServe';
import { VOLLEYBALL_SPIKE } from './definitions/volleyballSpike';

export const GENERAL_MOVEMENT_ID = 'general';

export const MOVEMENT_DEFINITIONS: Record<
  MovementId | typeof GENERAL_MOVEMENT_ID,
  MovementDefinition
> = {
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
  general: GENERAL_CHECK,
};
