import type { videoOperations } from '@clubform/domain/operations/videoOperations';
import type { OperationHandlers } from '../core/operationHandler';

export const videoHandlers: OperationHandlers<typeof videoOperations> = {};
