import type { videoOperations } from '@clubform/domain/operations/videoOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { confirmVideo } from './confirmVideo';
import { createVideo } from './createVideo';
import { deleteVideo } from './deleteVideo';
import { reanalyzeVideo, retryAnalysis } from './restartAnalysis';

export const videoHandlers: OperationHandlers<typeof videoOperations> = {
  createVideo,
  confirmVideo,
  deleteVideo,
  retryAnalysis,
  reanalyzeVideo,
};
