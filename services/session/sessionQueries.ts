import { memberSchema, teamSchema, type Member, type Team } from '@clubform/domain/documents/team';
import { userSchema, type User } from '@clubform/domain/documents/user';
import { collection } from 'firebase/firestore';
import { defineDocumentQuery } from '../liveQuery/documentQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';
import { defineLookupQuery, type Lookup } from '../liveQuery/lookupQuery';

export function getUserQuery(userId: string): LiveQuery<User> {
  const path = `users/${userId}`;
  return defineDocumentQuery({ path, teamId: null, schema: userSchema, isCached: true });
}

export function getTeamQuery(teamId: string): LiveQuery<Team> {
  const path = `teams/${teamId}`;
  return defineDocumentQuery({ path, teamId, schema: teamSchema, isCached: true });
}

export function getMembershipQuery(teamId: string, userId: string): LiveQuery<Member> {
  const path = `teams/${teamId}/members/${userId}`;
  return defineDocumentQuery({ path, teamId, schema: memberSchema, isCached: true });
}

export function getMemberLookupQuery(teamId: string): LiveQuery<Lookup<Member>> {
  return defineLookupQuery({
    key: 'members-by-id',
    teamId,
    schema: memberSchema,
    field: 'user_id',
    isCached: true,
    build: (db) => collection(db, `teams/${teamId}/members`),
  });
}
