import { practiceLogSchema } from '@clubform/domain/documents/practiceLog';
import { summaryVideoSchema } from '@clubform/domain/documents/practiceSummary';
import { videoSchema } from '@clubform/domain/documents/video';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { summarizeDay } from './summarizeDay';

// Progress and reaction updates leave these fields unchanged, and so cost no transaction.
const summarizedFieldsSchema = summaryVideoSchema.extend(
  videoSchema.pick({ team_id: true, owner_id: true, practiced_on: true, status: true }).shape,
);

export function createGrowthFunctions(getContext: GetContext): CloudFunctions {
  return {
    onPracticeLogWritten: onDocumentWritten(
      { document: 'practice_logs/{logId}', retry: true },
      async ({ data }) => {
        const versions = compact([data?.before.data(), data?.after.data()]);
        const logs = versions.map((version) => practiceLogSchema.parse(version));
        // An edit may move a log to another date, which changes both days.
        for (const log of uniqBy(logs, (log) => log.practiced_on)) {
          const address = { teamId: log.team_id, userId: log.user_id, date: log.practiced_on };
          await summarizeDay(getContext().db, address);
        }
      },
    ),
    onVideoWritten: onDocumentWritten(
      { document: 'videos/{videoId}', retry: true },
      async ({ data }) => {
        const before = summarizedFieldsSchema.optional().parse(data?.before.data());
        const after = summarizedFieldsSchema.optional().parse(data?.after.data());
        const video = after ?? before;
        if (!video || isEqual(before, after)) return;
        const address = { teamId: video.team_id, userId: video.owner_id, date: video.practiced_on };
        await summarizeDay(getContext().db, address);
      },
    ),
  };
}
