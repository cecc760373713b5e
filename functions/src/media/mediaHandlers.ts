import type { mediaOperations } from '@clubform/domain/operations/mediaOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const mediaHandlers: OperationHandlers<typeof mediaOperations> = {};
