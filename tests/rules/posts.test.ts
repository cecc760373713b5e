import { randomUUID } from 'node:crypto';
import { postBodySchema } from '@clubform/domain/documents/post';
import { MAX_POST_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { buildPost, buildVideo } from '../../dev/seed/documentBuilders';
import { createTeamRulesEnvironment, MEMBERS, NON_MEMBERS } from '../support/rulesEnvironment';
import { createTextCases } from '../support/textCases';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();

function createPost(caller, fields = {}, id = randomUUID()) {
  const post = buildPost({ id, team_id: team.teamId, author_id: team[caller] ?? team.player });
  return setDoc(doc(getDb(caller), 'posts', id), {
    ...post,
    created_at: serverTimestamp(),
    ...fields,
  });
}

async function storePost(fields = {}) {
  const post = buildPost({ team_id: team.teamId, author_id: team.player, ...fields });
  await adminDb.doc(`posts/${post.id}`).set(post);
  return post.id;
}

async function storeVideo(fields = {}) {
  const video = buildVideo({ team_id: team.teamId, owner_id: team.player, ...fields });
  await adminDb.doc(`videos/${video.id}`).set(video);
  return video.id;
}

function listPosts(caller) {
  return getDocs(query(collection(getDb(caller), 'posts'), where('team_id', '==', team.teamId)));
}

function editPost(caller, postId, fields = {}) {
  const changes = { body: 'Edited.', edited_at: serverTimestamp(), ...fields };
  return updateDoc(doc(getDb(caller), 'posts', postId), changes);
}

function markPostDeleted(caller, postId, fields = {}) {
  const changes = { body: '', video_id: null, deleted_at: serverTimestamp(), ...fields };
  return updateDoc(doc(getDb(caller), 'posts', postId), changes);
}

describe('reading posts', () => {
  it.each(MEMBERS)('allows %s to get a post', async (caller) => {
    await assertSucceeds(getDoc(doc(getDb(caller), 'posts', await storePost())));
  });

  it.each(NON_MEMBERS)('denies %s getting a post', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), 'posts', await storePost())));
  });

  it.each(MEMBERS)("allows %s to list the team's posts", async (caller) => {
    await assertSucceeds(listPosts(caller));
  });

  it.each(NON_MEMBERS)("denies %s listing the team's posts", async (caller) => {
    await assertFails(listPosts(caller));
  });

  it('denies a list without a team filter', async () => {
    await assertFails(getDocs(collection(getDb('coach'), 'posts')));
  });
});

describe('creating a post', () => {
  it.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(createPost(caller));
  });

  it.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(createPost(caller));
  });

  it.each([
    ['author_id', team.coach],
    ['team_id', team.otherTeamId],
    ['id', 'another-id'],
    ['comment_count', 3],
    ['reaction_counts', { fire: 9, like: 0, clap: 0, muscle: 0 }],
    ['reactor_ids', { fire: [team.coach], like: [], clap: [], muscle: [] }],
    ['created_at', new Date(2099, 0, 1)],
    ['edited_at', serverTimestamp()],
    ['deleted_at', serverTimestamp()],
    ['is_coach', true],
    ['body', 7],
    ['practiced_on', '2099-01-01'],
    ['practiced_on', '2025-02-30'],
    ['practiced_on', '2025-13-01'],
    ['practiced_on', 'yesterday'],
    ['video_id', 'missing-video'],
  ])('denies a forged %s of %j', async (field, value) => {
    await assertFails(createPost('player', { [field]: value }));
  });

  it("allows attaching the author's own video", async () => {
    await assertSucceeds(createPost('player', { video_id: await storeVideo() }));
  });

  it("denies attaching a teammate's video", async () => {
    await assertFails(createPost('teammate', { video_id: await storeVideo() }));
  });

  it("denies attaching the author's video from another team", async () => {
    const videoId = await storeVideo({ team_id: team.otherTeamId });

    await assertFails(createPost('player', { video_id: videoId }));
  });

  it('denies a video_id that is a path to the video', async () => {
    await assertFails(createPost('player', { video_id: `/${await storeVideo()}` }));
  });

  it('denies sending the same post twice', async () => {
    const postId = randomUUID();
    await createPost('player', {}, postId);

    await assertFails(createPost('player', {}, postId));
  });
});

describe.each(createTextCases(MAX_POST_LENGTH))('a body of $name', ({ text, isValid }) => {
  it(`is ${isValid ? 'accepted' : 'refused'} by the form`, () => {
    expect(postBodySchema.safeParse(text).success).toBe(isValid);
  });

  it(`is ${isValid ? 'accepted' : 'refused'} by the rules`, async () => {
    await (isValid ? assertSucceeds : assertFails)(createPost('player', { body: text }));
  });
});

describe('editing a post', () => {
  it('allows the author', async () => {
    await assertSucceeds(editPost('player', await storePost()));
  });

  it.each(['teammate', 'coach', ...NON_MEMBERS])('denies %s', async (caller) => {
    await assertFails(editPost(caller, await storePost()));
  });

  it('denies an author who was removed from the team', async () => {
    await assertFails(editPost('removed', await storePost({ author_id: team.removed })));
  });

  it.each([
    ['author_id', team.teammate],
    ['team_id', team.otherTeamId],
    ['comment_count', 5],
    ['reaction_counts.fire', 5],
    ['reactor_ids.fire', [team.coach]],
    ['created_at', serverTimestamp()],
    ['edited_at', null],
    ['body', ' '],
  ])('denies changing %s to %j', async (field, value) => {
    await assertFails(editPost('player', await storePost(), { [field]: value }));
  });

  it('denies restoring a deleted post', async () => {
    const postId = await storePost({ body: '', deleted_at: Timestamp.now() });

    await assertFails(editPost('player', postId, { deleted_at: null }));
  });
});

describe('deleting a post', () => {
  it('allows the author', async () => {
    await assertSucceeds(markPostDeleted('player', await storePost()));
  });

  it.each(['teammate', 'coach', ...NON_MEMBERS])('denies %s', async (caller) => {
    await assertFails(markPostDeleted(caller, await storePost()));
  });

  it('denies a deletion that keeps the body', async () => {
    await assertFails(markPostDeleted('player', await storePost(), { body: 'Still here.' }));
  });

  it('denies removing the document, which would skip the cleanup of its feedback', async () => {
    await assertFails(deleteDoc(doc(getDb('player'), 'posts', await storePost())));
  });
});
