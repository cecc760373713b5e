import { Timestamp } from 'firebase-admin/firestore';
import { buildPost, buildVideo } from '../../dev/seed/documentBuilders';

/** Stores a post, a deleted post and a video of team.player. Values are their target fields. */
export async function storeFeedbackTargets(db, team) {
  const postFields = { team_id: team.teamId, author_id: team.player };
  const post = buildPost(postFields);
  const deletedPost = buildPost({ ...postFields, body: '', deleted_at: Timestamp.now() });
  const video = buildVideo({ team_id: team.teamId, owner_id: team.player });
  await db
    .batch()
    .set(db.doc(`posts/${post.id}`), post)
    .set(db.doc(`posts/${deletedPost.id}`), deletedPost)
    .set(db.doc(`videos/${video.id}`), video)
    .commit();
  return {
    post: { target_type: 'post', target_id: post.id },
    deletedPost: { target_type: 'post', target_id: deletedPost.id },
    video: { target_type: 'video', target_id: video.id },
  };
}
