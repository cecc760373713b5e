import type { coachOperations } from '@clubform/domain/operations/coachOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { askCoach } from './askCoach';
import { getCoachStatus, giveCoachConsent, withdrawCoachConsent } from './coachStatus';

export const coachHandlers: OperationHandlers<typeof coachOperations> = {
  askCoach,
  getCoachStatus,
  giveCoachConsent,
  withdrawCoachConsent,
};
