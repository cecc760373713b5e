import type { moderationOperations } from '@clubform/domain/operations/moderationOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const moderationHandlers: OperationHandlers<typeof moderationOperations> = {};
