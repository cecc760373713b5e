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
import { createNotificationFunctions } from './notifications/notificationFunctions';
import { createTimelineFunctions } from './timeline/timelineFunctions';
import { createVideoFunctions } from './videos/videoFunctions';

const taskQueue: TaskQueue = {
  enqueue: (name, payload) => getFunctions().taskQueue(name).enqueue(payload),
};

/** Declares every Cloud Function. createDependencies runs once per instance, at start-up. */
export function createBackend(createDependencies: () => BackendDependencies): CloudFunctions {
  const getContext: GetContext = once(() => ({ ...createDependencies(), taskQueue }));
  onInit(getContext);
  return {
    ...createApiFunction(getContext),
    ...createAccountFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createVideoFunctions(getContext),
    ...createTimelineFunctions(getContext),
    ...createMessageFunctions(getContext),
    ...createNotificationFunctions(getContext),
    ...createGrowthFunctions(getContext),
  };
}
