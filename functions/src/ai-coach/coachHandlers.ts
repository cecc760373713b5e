import type { coachOperations } from '@clubform/domain/operations/coachOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const coachHandlers: OperationHandlers<typeof coachOperations> = {};
