import type { messageOperations } from '@clubform/domain/operations/messageOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { markThreadRead } from './markThreadRead';
import { openThread } from './openThread';

export const messageHandlers: OperationHandlers<typeof messageOperations> = {
  openThread,
  markThreadRead,
};
