import {
  memberSchema,
  teamInviteSchema,
  type Member,
  type TeamInvite,
} from '@clubform/domain/documents/team';
import { collection } from 'firebase/firestore';
import { defineDocumentQuery } from '../liveQuery/documentQuery';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

export function getMemberListQuery(teamId: string): LiveQuery<Member[]> {
  return defineListQuery({
    key: 'members',
    teamId,
    schema: memberSchema,
    build: (db) => collection(db, `teams/${teamId}/members`),
  });
}

/** Not cached: a code from the cache may have been rotated since. */
export function getInviteQuery(teamId: string): LiveQuery<TeamInvite> {
  return defineDocumentQuery({ path: `team_invites/${teamId}`, teamId, schema: teamInviteSchema });
}
