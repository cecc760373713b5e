import type { accountOperations } from '@clubform/domain/operations/accountOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const accountHandlers: OperationHandlers<typeof accountOperations> = {};
