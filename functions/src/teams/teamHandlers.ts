import type { teamOperations } from '@clubform/domain/operations/teamOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const teamHandlers: OperationHandlers<typeof teamOperations> = {};
