import { getReactionId } from '@clubform/domain/documents/feedback';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { storeFeedbackTargets } from '../support/feedbackTargets';
import { createTeamRulesEnvironment, MEMBERS, NON_MEMBERS } from '../support/rulesEnvironment';

const { adminDb, team, getDb } = await createTeamRulesEnvironment();
const targets = await storeFeedbackTargets(adminDb, team);

function buildReaction(caller, fields = {}) {
  const user_id = team[caller] ?? team.player;
  return { team_id: team.teamId, ...targets.post, user_id, kind: 'fire', ...fields };
}

function createReaction(caller, fields = {}, id = getReactionId(buildReaction(caller, fields))) {
  return setDoc(doc(getDb(caller), 'reactions', id), buildReaction(caller, fields));
}

async function storeReaction(owner) {
  const reaction = buildReaction(owner, { kind: 'clap' });
  const path = `reactions/${getReactionId(reaction)}`;
  await adminDb.doc(path).set(reaction);
  return path;
}

function listReactions(caller) {
  const teamFilter = where('team_id', '==', team.teamId);
  return getDocs(query(collection(getDb(caller), 'reactions'), teamFilter));
}

describe('listing reactions', () => {
  it.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(listReactions(caller));
  });

  it.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(listReactions(caller));
  });
});

describe('adding a reaction', () => {
  it.each(MEMBERS)('allows %s', async (caller) => {
    await assertSucceeds(createReaction(caller));
  });

  it.each(NON_MEMBERS)('denies %s', async (caller) => {
    await assertFails(createReaction(caller));
  });

  it.each(['fire', 'like', 'clap', 'muscle'])('allows %s on a video', async (kind) => {
    await assertSucceeds(createReaction('teammate', { ...targets.video, kind }));
  });

  it('allows repeating a stored reaction', async () => {
    await storeReaction('teammate');

    await assertSucceeds(createReaction('teammate', { kind: 'clap' }));
  });

  it('denies a second reaction of one kind under another id', async () => {
    await assertFails(createReaction('teammate', {}, 'another-id'));
  });

  it.each([
    ['user_id', team.coach],
    ['kind', 'heart'],
    ['target_type', 'team'],
    ['target_id', 'missing-post'],
    ['weight', 10],
  ])('denies a forged %s of %j', async (field, value) => {
    await assertFails(createReaction('teammate', { [field]: value }));
  });

  it("denies an outsider who names their own team and this team's post", async () => {
    await assertFails(createReaction('outsider', { team_id: team.otherTeamId }));
  });

  it('denies a reaction to a deleted post', async () => {
    await assertFails(createReaction('teammate', targets.deletedPost));
  });
});

describe('removing a reaction', () => {
  it('allows its user', async () => {
    await assertSucceeds(deleteDoc(doc(getDb('teammate'), await storeReaction('teammate'))));
  });

  it.each(['player', 'coach', ...NON_MEMBERS])('denies %s', async (caller) => {
    await assertFails(deleteDoc(doc(getDb(caller), await storeReaction('teammate'))));
  });

  it('allows repeating a removal, as the SDK does after a lost acknowledgement', async () => {
    const reference = doc(getDb('teammate'), await storeReaction('teammate'));
    await deleteDoc(reference);

    await assertSucceeds(deleteDoc(reference));
  });
});
