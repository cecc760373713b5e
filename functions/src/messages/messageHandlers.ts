import type { messageOperations } from '@clubform/domain/operations/messageOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const messageHandlers: OperationHandlers<typeof messageOperations> = {};
