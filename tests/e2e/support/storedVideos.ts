import { buildVideo } from '../../../dev/seed/documentBuilders';
import { storeAnalyzedVideo } from '../../support/coachFixtures';

// These store no media, so they cost none of the seconds that the addVideo fixture takes.

/** Stores a video of team.player without an analysis. Returns its id. */
export async function storeVideo(db, team, fields = {}) {
  const video = buildVideo({ team_id: team.teamId, owner_id: team.player, ...fields });
  await db.doc(`videos/${video.id}`).set(video);
  return video.id;
}

/** Stores a video of team.player with the sample squat analysis. Returns its id. */
export function storeScoredVideo(db, team, fields = {}) {
  return storeAnalyzedVideo(db, { team_id: team.teamId, owner_id: team.player, ...fields });
}
