import { onSchedule } from 'firebase-functions/scheduler';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { deleteExpiredReports } from './deleteReports';
import { resendSafeguardingEmails } from './safeguardingEmail';

export function createModerationFunctions(getContext: GetContext): CloudFunctions {
  return {
    maintainReports: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, async () => {
      await resendSafeguardingEmails(getContext());
      await deleteExpiredReports(getContext());
    }),
  };
}
