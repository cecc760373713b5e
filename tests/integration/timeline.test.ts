import { getReactionId } from '@clubform/domain/documents/feedback';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildComment } from '../../dev/seed/documentBuilders';
import { deleteFeedback } from '../../functions/src/timeline/deleteFeedback';
import { deletePostDependents } from '../../functions/src/timeline/deletePost';
import { handleCommentChange } from '../../functions/src/timeline/handleCommentChange';
import { recountFeedback } from '../../functions/src/timeline/recountFeedback';
import { storeFeedbackTargets } from '../support/feedbackTargets';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

async function createTimelineFixture(overrides = {}) {
  const backend = createTestBackend(overrides);
  const { db, context } = backend;
  const team = await createTeamFixture(db);
  const targets = await storeFeedbackTargets(db, team);

  async function storeComment(author, targetName) {
    const fields = { team_id: team.teamId, author_id: team[author], ...targets[targetName] };
    const comment = buildComment(fields);
    await db.doc(`comments/${comment.id}`).set(comment);
    return comment;
  }

  async function storeReaction(user_id, kind, targetName = 'post') {
    const reaction = { team_id: team.teamId, user_id, kind, ...targets[targetName] };
    const reference = db.doc(`reactions/${getReactionId(reaction)}`);
    await reference.set(reaction);
    return reference;
  }

  return {
    ...backend,
    team,
    postId: targets.post.target_id,
    storeComment,
    storeReaction,
    recountPost: () => recountFeedback(context, 'post', targets.post.target_id),
    readTarget: async (type) => (await db.doc(`${type}s/${targets[type].target_id}`).get()).data(),
    countDocuments: async (collectionId) => (await db.collection(collectionId).get()).size,
  };
}

describe('reaction counts', () => {
  it('counts each kind and records who reacted', async () => {
    const { team, storeReaction, recountPost, readTarget } = await createTimelineFixture();
    await storeReaction(team.coach, 'fire');
    await storeReaction(team.teammate, 'fire');
    await storeReaction(team.coach, 'clap');

    await recountPost();

    expect(await readTarget('post')).toMatchObject({
      reaction_counts: { fire: 2, like: 0, clap: 1, muscle: 0 },
      reactor_ids: { fire: [team.coach, team.teammate], like: [], clap: [team.coach], muscle: [] },
    });
  });

  it('returns to zero after a reaction is removed', async () => {
    const { team, storeReaction, recountPost, readTarget } = await createTimelineFixture();
    const reaction = await storeReaction(team.coach, 'fire');
    await recountPost();
    await reaction.delete();

    await recountPost();

    expect((await readTarget('post')).reaction_counts.fire).toBe(0);
  });

  it('is exact after 20 concurrent reactions', async () => {
    const { storeReaction, recountPost, readTarget } = await createTimelineFixture();

    await Promise.all(
      range(20).map(async (index) => {
        await storeReaction(`user-${index}`, 'fire');
        await recountPost();
      }),
    );

    expect((await readTarget('post')).reaction_counts.fire).toBe(20);
  });

  it('does not recreate a target that no longer exists', async () => {
    const { db, postId, recountPost, readTarget } = await createTimelineFixture();
    await db.doc(`posts/${postId}`).delete();

    await recountPost();

    expect(await readTarget('post')).toBeUndefined();
  });
});

describe('comment counts', () => {
  it('counts a comment once when its event repeats', async () => {
    const { context, storeComment, readTarget } = await createTimelineFixture();
    const comment = await storeComment('teammate', 'post');

    await handleCommentChange(context, comment);
    await handleCommentChange(context, comment);

    expect((await readTarget('post')).comment_count).toBe(1);
  });

  it('ignores a creation event that arrives after the deletion', async () => {
    const { db, context, pushes, storeComment, readTarget } = await createTimelineFixture();
    const comment = await storeComment('coach', 'video');
    await db.doc(`comments/${comment.id}`).delete();

    await handleCommentChange(context, comment);

    expect(await readTarget('video')).toMatchObject({ comment_count: 0, has_coach_comment: false });
    expect(pushes).toEqual([]);
  });

  it.each([
    ['coach', true],
    ['teammate', false],
  ])('sets has_coach_comment after a comment by a %s to %s', async (author, expected) => {
    const { context, storeComment, readTarget } = await createTimelineFixture();

    await handleCommentChange(context, await storeComment(author, 'video'));

    expect((await readTarget('video')).has_coach_comment).toBe(expected);
  });

  it('clears has_coach_comment when the only coach comment is deleted', async () => {
    const { db, context, storeComment, readTarget } = await createTimelineFixture();
    await storeComment('teammate', 'video');
    const comment = await storeComment('coach', 'video');
    await handleCommentChange(context, comment);
    await db.doc(`comments/${comment.id}`).delete();

    await handleCommentChange(context, comment);

    expect((await readTarget('video')).has_coach_comment).toBe(false);
  });
});

describe('comment notifications', () => {
  it.each([
    ['coach', 'video', ['coach_comment']],
    ['coach', 'post', ['coach_comment']],
    ['teammate', 'post', ['post_comment']],
    ['teammate', 'video', []],
    ['player', 'post', []],
    ['teammate', 'deletedPost', []],
  ])("pushes for a comment by %s on player's %s: %j", async (author, targetName, kinds) => {
    const { context, team, pushes, storeComment } = await createTimelineFixture();

    await handleCommentChange(context, await storeComment(author, targetName));

    expect(pushes).toMatchObject(kinds.map((kind) => ({ userId: team.player, payload: { kind } })));
  });

  it('pushes once when an event is delivered twice at the same time', async () => {
    const { context, pushes, storeComment } = await createTimelineFixture();
    const comment = await storeComment('coach', 'video');

    await Promise.all(range(2).map(() => handleCommentChange(context, comment)));

    expect(pushes).toHaveLength(1);
  });

  it('deletes the notification of a deleted comment', async () => {
    const { db, context, storeComment, countDocuments } = await createTimelineFixture();
    const comment = await storeComment('teammate', 'post');
    await handleCommentChange(context, comment);
    await db.doc(`comments/${comment.id}`).delete();

    await handleCommentChange(context, comment);

    expect(await countDocuments('notifications')).toBe(0);
  });

  it('counts the comment when the push relay is down', async () => {
    const pushSender = { send: () => Promise.reject(new Error('connect ECONNREFUSED')) };
    const { context, storeComment, readTarget } = await createTimelineFixture({ pushSender });

    await handleCommentChange(context, await storeComment('coach', 'post'));

    expect((await readTarget('post')).comment_count).toBe(1);
  });
});

describe('deletion', () => {
  it.each(['comments', 'reactions', 'notifications'])(
    'deletes the %s of a deleted post',
    async (collectionId) => {
      const { context, team, postId, storeComment, storeReaction, countDocuments } =
        await createTimelineFixture();
      await storeReaction(team.coach, 'fire');
      await handleCommentChange(context, await storeComment('coach', 'post'));

      await deletePostDependents(context, postId);

      expect(await countDocuments(collectionId)).toBe(0);
    },
  );

  it("keeps a video's notifications when a post with the video's id is deleted", async () => {
    const { context, storeComment, countDocuments } = await createTimelineFixture();
    const comment = await storeComment('coach', 'video');
    await handleCommentChange(context, comment);

    await deletePostDependents(context, comment.target_id);

    expect(await countDocuments('notifications')).toBe(1);
  });

  it("keeps another target's feedback", async () => {
    const { context, postId, storeComment, countDocuments } = await createTimelineFixture();
    await storeComment('coach', 'video');

    await deleteFeedback(context, 'post', postId);

    expect(await countDocuments('comments')).toBe(1);
  });
});
