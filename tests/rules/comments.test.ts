import { randomUUID } from 'node:crypto';
import { MAX_COMMENT_LENGTH } from '@clubform/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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
import { describe, it } from 'vitest';
import { buildComment } from '../../dev/seed/documentBuilders';
import { storeFeedbackTargets } from '../support/feedbackTargets';
import { createTeamRulesEnvironment, MEMBERS, NON_MEMBERS } from '../support/rulesEnvironment';
import { createTextCases } from '../support/textCases';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const targets = await storeFeedbackTargets(adminDb, team);

function createComment(caller, fields = {}) {
  const id = randomUUID();
  const author_id = team[caller] ?? team.player;
  return setDoc(doc(getDb(caller), 'comments', id), {
    ...buildComment({ id, team_id: team.teamId, author_id, ...targets.post }),
    created_at: serverTimestamp(),
    ...fields,
  });
}

async function storeComment(author_id = team.teammate) {
  const comment = buildComment({ team_id: team.teamId, author_id, ...targets.post });
  await adminDb.doc(`comments/${comment.id}`).set(comment);
  return `comments/${comment.id}`;
}

function listComments(caller, teamFilters = [where('team_id', '==', team.teamId)]) {
  const targetFilter = where('target_id', '==', targets.post.target_id);
  return getDocs(query(collection(getDb(caller), 'comments'), targetFilter, ...teamFilters));
}

describe('reading comments', () => {
  it.each(MEMBERS)('allows %s to get a comment', async (caller) => {
    await assertSucceeds(getDoc(doc(getDb(caller), await storeComment())));
  });

  it.each(NON_MEMBERS)('denies %s getting a comment', async (caller) => {
    await assertFails(getDoc(doc(getDb(caller), await storeComment())));
  });

  it.each(MEMBERS)("allows %s to list a post's comments", async (caller) => {
    await assertSucceeds(listComments(caller));
  });

  it.each(NON_MEMBERS)("denies %s listing a post's comments", async (caller) => {
    await assertFails(listComments(caller));
  });

  it('denies a list without a team filter', async () => {
    await assertFails(listComments('coach', []));
  });
});

describe('creating a comment', () => {
  it.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(createComment(caller));
  });

  it.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(createComment(caller));
  });

  it.each([
    ['author_id', team.coach],
    ['id', 'another-id'],
    ['is_coach', true],
    ['created_at', new Date(2020, 0, 1)],
    ['target_type', 'team'],
    ['target_id', 'missing-post'],
    ['target_id', `/${targets.post.target_id}`],
  ])('denies a forged %s of %j', async (field, value) => {
    await assertFails(createComment('teammate', { [field]: value }));
  });

  it("denies an outsider who names their own team and this team's post", async () => {
    await assertFails(createComment('outsider', { team_id: team.otherTeamId }));
  });

  it('denies a comment on a deleted post', async () => {
    await assertFails(createComment('teammate', targets.deletedPost));
  });

  it.each([null, 0, 7.25, 60])('allows a video comment with t_sec %j', async (t_sec) => {
    await assertSucceeds(createComment('coach', { ...targets.video, t_sec }));
  });

  it.each([-1, 600, NaN, '7'])('denies a video comment with t_sec %o', async (t_sec) => {
    await assertFails(createComment('coach', { ...targets.video, t_sec }));
  });

  it('denies a post comment with t_sec', async () => {
    await assertFails(createComment('coach', { t_sec: 7 }));
  });
});

it.each(createTextCases(MAX_COMMENT_LENGTH))(
  'validates a body of $name as $isValid',
  async ({ text, isValid }) => {
    await (isValid ? assertSucceeds : assertFails)(createComment('player', { body: text }));
  },
);

describe('changing a comment', () => {
  it('allows the author to delete it', async () => {
    await assertSucceeds(deleteDoc(doc(getDb('teammate'), await storeComment())));
  });

  it('allows repeating a deletion, as the SDK does after a lost acknowledgement', async () => {
    const reference = doc(getDb('teammate'), await storeComment());
    await deleteDoc(reference);

    await assertSucceeds(deleteDoc(reference));
  });

  it.each(['player', 'coach', ...NON_MEMBERS])('denies %s deleting it', async (caller) => {
    await assertFails(deleteDoc(doc(getDb(caller), await storeComment())));
  });

  it('denies deletion by an author who was removed from the team', async () => {
    await assertFails(deleteDoc(doc(getDb('removed'), await storeComment(team.removed))));
  });

  it.each([...MEMBERS, ...NON_MEMBERS])('denies %s editing it', async (caller) => {
    await assertFails(updateDoc(doc(getDb(caller), await storeComment()), { body: 'Edited.' }));
  });
});
