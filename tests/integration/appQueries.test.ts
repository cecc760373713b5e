import { describe, expect, it, onTestFinished } from 'vitest';
import { getCoachMessagesQuery } from '@/services/ai-coach/coachQueries';
import * as clipHistory from '@/services/analysis/clipHistoryQueries';
import { getCommentsQuery } from '@/services/feedback/comments';
import * as growth from '@/services/growth/growthQueries';
import * as messages from '@/services/messages/messageQueries';
import { getReportsQuery } from '@/services/moderation/reportQueries';
import * as notifications from '@/services/notifications/notificationQueries';
import { getMemberListQuery } from '@/services/teams/teamQueries';
import { getTimelineQuery } from '@/services/timeline/postQueries';
import { getAllPlayersQuery } from '@/services/videos/playerQueries';
import { getVideosQuery } from '@/services/videos/videoQueries';
import { buildVideo } from '../../dev/seed/documentBuilders';
import { listMissingIndexes } from '../support/missingIndexes';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { createThreadFixture } from '../support/threadFixture';

const { adminDb, getClientDb } = await createRulesEnvironment();
const { adminDb: otherDb } = await createRulesEnvironment();
const { teamId, coach, player, threadId } = await createThreadFixture(adminDb);
const video = { ...buildVideo({ team_id: teamId, owner_id: player }), created_at: Date.now() };
const thread = { id: threadId, team_id: teamId, coach_id: coach, player_id: player };

/** One entry for each combination of filters and order that the app lists documents with. */
const LIST_QUERIES = [
  getCoachMessagesQuery(teamId, coach, video.id),
  clipHistory.getMovementClipsQuery(video, 'owner'),
  clipHistory.getMovementClipsQuery(video, 'team'),
  clipHistory.getPreviousClipQuery(video),
  clipHistory.getTopClipsQuery(video),
  getCommentsQuery(teamId, { type: 'video', id: video.id }),
  growth.getSummariesQuery(teamId, player),
  growth.getTeamSummariesQuery(teamId, 2026),
  growth.getPracticeLogsQuery(teamId, player),
  messages.getThreadsQuery(teamId, coach),
  messages.getUnreadThreadsQuery(teamId, coach),
  messages.getThreadQuery(thread),
  messages.getMessagesQuery(thread),
  messages.getRecipientsQuery(teamId, 'player'),
  getReportsQuery(teamId, coach, 'open'),
  getReportsQuery(teamId, coach, 'closed'),
  notifications.getNotificationsQuery(teamId, coach),
  notifications.getUnreadNotificationsQuery(teamId, coach),
  getMemberListQuery(teamId),
  getTimelineQuery(teamId),
  getAllPlayersQuery(teamId),
  ...[null, player].flatMap((ownerId) =>
    [false, true].map((needsFeedback) => getVideosQuery(teamId, { ownerId, needsFeedback })),
  ),
];

/** Resolves at the server's first result, and rejects when the rules deny the query. */
function runQuery(liveQuery) {
  return new Promise((resolve, reject) => {
    const observer = { onData: resolve, onError: reject, onUnreachable: () => {} };
    onTestFinished(liveQuery.subscribe(getClientDb(coach), observer).unsubscribe);
  });
}

describe('firestore.indexes.json', () => {
  it("has an index for each of the app's list queries", async () => {
    await Promise.all(LIST_QUERIES.map(runQuery));

    expect(await listMissingIndexes(adminDb.projectId)).toEqual([]);
  });

  it('is reported to lack the index of an unknown query', async () => {
    await otherDb.collection('posts').where('team_id', '==', teamId).orderBy('body').get();

    expect(await listMissingIndexes(otherDb.projectId)).toEqual([
      'posts: body ASCENDING, team_id ASCENDING',
    ]);
  });
});
