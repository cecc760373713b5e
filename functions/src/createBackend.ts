import { once } from 'es-toolkit';
import { getFunctions } from 'firebase-admin/functions';
import { onInit } from 'firebase-functions';
import { createAccountFunctions } from './accounts/accountFunctions';
import { createApiFunction } from './apiFunction';
import type { BackendDependencies, GetContext, TaskQueue } from './core/backendContext';
import type { CloudFunctions } from './core/cloudFunctions';
import { createGrowthFunctions } from './growth/growthFunctions';
import { createMediaFunctions } from './media/mediaFunctions';
import { createMessageFunctions } from './messages/messageFunctions';
import { createModerationFunctions } from './moderation/moderationFunctions';
import { createTimelineFunctions } from './timeline/timelineFunctions';
import { createVideoFunctions } from './videos/videoFunctions';

// The maximum of Cloud Tasks. It must exceed every task function's timeoutSeconds, or the queue
// delivers a running task again and stops counting it against maxConcurrentDispatches.
const DISPATCH_DEADLINE_SEC = 1800;

const taskQueue: TaskQueue = {
  enqueue: (name, payload) =>
    getFunctions()
      .taskQueue(name)
      .enqueue(payload, { dispatchDeadlineSeconds: DISPATCH_DEADLINE_SEC }),
};

/** Declares every Cloud Function. createDependencies runs once per instance, at start-up. */
export function createBackend(
  createDependencies: () => BackendDependencies,
  { maxConcurrentAnalysisCount }: { maxConcurrentAnalysisCount: number },
): CloudFunctions {
  const getContext: GetContext = once(() => ({ ...createDependencies(), taskQueue }));
  onInit(getContext);
  return {
    ...createApiFunction(getContext),
    ...createAccountFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createVideoFunctions(getContext, maxConcurrentAnalysisCount),
    ...createTimelineFunctions(getContext),
    ...createMessageFunctions(getContext),
    ...createModerationFunctions(getContext),
    ...createGrowthFunctions(getContext),
  };
}
