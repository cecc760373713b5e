import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { deletionScopeSchema } from './deletion/deletionRecords';
import { runDeletion, sweepDeletions } from './deletion/runDeletion';
import { profileSchema, syncProfile } from './syncProfile';

export function createAccountFunctions(getContext: GetContext): CloudFunctions {
  return {
    syncProfile: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data }) => {
        if (!data) return;
        const before = profileSchema.parse(data.before.data());
        await syncProfile(getContext(), before, profileSchema.parse(data.after.data()));
      },
    ),

    runDeletion: onTaskDispatched(
      {
        memory: '512MiB',
        timeoutSeconds: 1500,
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 30 },
        rateLimits: { maxConcurrentDispatches: 5 },
      },
      ({ data }) => runDeletion(getContext(), deletionScopeSchema.parse(data)),
    ),

    sweepDeletions: onSchedule('every 60 minutes', () => sweepDeletions(getContext())),
  };
}
