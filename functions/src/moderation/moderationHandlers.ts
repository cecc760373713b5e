import type { moderationOperations } from '@clubform/domain/operations/moderationOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { reportContent } from './reportContent';
import { resolveReport } from './resolveReport';

export const moderationHandlers: OperationHandlers<typeof moderationOperations> = {
  reportContent,
  resolveReport,
};
