import { memberSchema, type Member } from '@clubform/domain/documents/team';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const PLAYER_CHIP_COUNT = 8;

function definePlayersQuery(teamId: string, key: string, pageSize?: number): LiveQuery<Member[]> {
  return defineListQuery({
    key,
    teamId,
    schema: memberSchema,
    pageSize,
    isCached: pageSize !== undefined,
    build: (db) =>
      query(
        collection(db, `teams/${teamId}/members`),
        where('role', '==', 'player'),
        orderBy('display_name'),
      ),
  });
}

/** The first players by name, so that the Videos tab costs the same in a team of any size. */
export function getFirstPlayersQuery(teamId: string): LiveQuery<Member[]> {
  return definePlayersQuery(teamId, 'first-players', PLAYER_CHIP_COUNT);
}

export function getAllPlayersQuery(teamId: string): LiveQuery<Member[]> {
  return definePlayersQuery(teamId, 'all-players');
}
