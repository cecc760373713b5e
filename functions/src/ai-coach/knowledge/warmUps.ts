import { isMovementId, type MovementId } from '@clubform/domain/movements';

const LEG_WARM_UP = '10 leg swings each side, 10 hip circles and 6 walking lunges';
const TRUNK_WARM_UP = '10 arm circles each way, 10 wrist circles and 5 inchworms';
const RUNNING_WARM_UP = '10 leg swings each side, then 20 meters each of skips and high knees';
const JUMP_WARM_UP = '10 squats, 20 small ankle hops, 10 arm circles and 3 soft landings';
const OVERHEAD_WARM_UP = '10 arm circles each way, 10 trunk turns and 6 lunges with a reach';
const ROTATION_WARM_UP = '10 hip circles, 10 trunk turns each way and 6 side lunges';
const GENERAL_WARM_UP = '10 leg swings each side, 10 arm circles and 6 lunges with a turn';

const WARM_UPS: Record<MovementId, string> = {
  squat: LEG_WARM_UP,
  lunge: LEG_WARM_UP,
  soccer_kick: LEG_WARM_UP,
  push_up: TRUNK_WARM_UP,
  plank: TRUNK_WARM_UP,
  running: RUNNING_WARM_UP,
  sprint: RUNNING_WARM_UP,
  vertical_jump: JUMP_WARM_UP,
  basketball_shot: JUMP_WARM_UP,
  volleyball_spike: JUMP_WARM_UP,
  overhand_throw: OVERHEAD_WARM_UP,
  volleyball_serve: OVERHEAD_WARM_UP,
  tennis_serve: OVERHEAD_WARM_UP,
  badminton_smash: OVERHEAD_WARM_UP,
  bat_swing: ROTATION_WARM_UP,
  tennis_forehand: ROTATION_WARM_UP,
  golf_swing: ROTATION_WARM_UP,
};

export function getWarmUpExercises(movementId: string | null): string {
  return movementId !== null && isMovementId(movementId) ? WARM_UPS[movementId] : GENERAL_WARM_UP;
}
