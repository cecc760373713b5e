import { readFileSync } from 'node:fs';
import { subHours } from 'date-fns';
import { getThreadId } from '@clubform/domain/documents/directMessage';
import { describe, expect, it, vi } from 'vitest';
import { MAX_AUTH_AGE_MS } from '../../functions/src/accounts/deleteAccount';
import { runDeletion, sweepDeletions } from '../../functions/src/accounts/deletion/runDeletion';
import { findAuthUser } from '../../functions/src/auth/authUsers';
import {
  scanStoredData,
  storeFeedback,
  storeMediaFile,
  storeMemberContent,
  storeThread,
} from '../support/deletionFixture';
import { deleteThreadCascade } from '../../functions/src/messages/deleteThreadCascade';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

async function createDeletionBackend() {
  const backend = createTestBackend();
  const { context, db, tasks } = backend;
  const team = await createTeamFixture(db);
  await Promise.all([team.player, team.outsider].map((uid) => context.auth.createUser({ uid })));

  async function runTasks() {
    for (const { payload } of tasks.splice(0)) await runDeletion(context, payload);
  }

  async function runSweepTwoHoursLater() {
    for (const { ref } of (await db.collection('deletions').get()).docs) {
      await ref.update({ requested_at: subHours(Date.now(), 2) });
    }
    await sweepDeletions(context);
    await runTasks();
  }

  return { ...backend, ...team, runTasks, runSweepTwoHoursLater };
}

/** Stores the teammate's content, scans, then adds the player's content, which touches it. */
async function storeTeamContent({ context, teamId, coach, player, teammate }) {
  const teammateTargets = await storeMemberContent(context, teamId, teammate);
  await storeFeedback(context, teammateTargets, coach, teammate);
  await storeThread(context, teamId, coach, teammate);
  const dataWithoutPlayer = await scanStoredData(context);

  const playerTargets = await storeMemberContent(context, teamId, player);
  await storeFeedback(context, playerTargets, teammate, player);
  await storeFeedback(context, teammateTargets, player, teammate);
  await storeThread(context, teamId, coach, player);
  return { dataWithoutPlayer, teammateTargets };
}

async function storeAccountData({ context, db, callOperation, otherTeamId, ...team }) {
  const { player, teammate, outsider } = team;
  const { inviteCode } = await callOperation(outsider, 'rotateInviteCode', {
    teamId: otherTeamId,
    lifetimeDays: null,
  });
  const content = await storeTeamContent({ context, ...team });

  await callOperation(player, 'joinTeam', { code: inviteCode });
  await storeMemberContent(context, otherTeamId, player);
  await callOperation(outsider, 'removeMember', { teamId: otherTeamId, userId: player });
  await storeMediaFile(context, { kind: 'avatar', owner_id: player });
  await db.collection('devices').add({ user_id: player });
  await db.doc(`users/${teammate}`).update({ blocked_user_ids: [player] });
  return content;
}

function removeAccount({ documents, objectKeys }, teamId, userId) {
  const expectedDocuments = { ...documents };
  delete expectedDocuments[`users/${userId}`];
  delete expectedDocuments[`teams/${teamId}/members/${userId}`];
  expectedDocuments[`teams/${teamId}`] = { ...documents[`teams/${teamId}`], member_count: 3 };
  return { documents: expectedDocuments, objectKeys };
}

function listPathsMentioning({ documents }, id) {
  return Object.entries(documents)
    .filter((entry) => JSON.stringify(entry).includes(id))
    .map(([path]) => path);
}

describe('deleteAccount', () => {
  it('has test data in every collection that firestore.rules names, except reports', async () => {
    const backend = await createDeletionBackend();
    await storeAccountData(backend);
    const rules = readFileSync('firestore.rules', 'utf8');
    const collectionIds = [...rules.matchAll(/match \/(\w+)\/\{\w+Id\}/g)].map((match) => match[1]);

    const paths = Object.keys((await scanStoredData(backend.context)).documents);

    const storedIds = new Set(paths.map((path) => path.split('/').at(-2)));
    expect(collectionIds.filter((id) => !storedIds.has(id))).toEqual(['reports']);
  });

  it("leaves every collection and the storage as they were without the user's data", async () => {
    const backend = await createDeletionBackend();
    const { context, teamId, player } = backend;
    const { dataWithoutPlayer } = await storeAccountData(backend);

    await backend.callOperation(player, 'deleteAccount');
    await backend.runTasks();
    await backend.runSweepTwoHoursLater();

    expect(await scanStoredData(context)).toEqual(removeAccount(dataWithoutPlayer, teamId, player));
  });

  it('finishes through the sweep after the storage failed during the task', async () => {
    const backend = await createDeletionBackend();
    const { context, teamId, player } = backend;
    const { dataWithoutPlayer } = await storeAccountData(backend);
    await backend.callOperation(player, 'deleteAccount');
    const storage = { ...context.storage, delete: () => Promise.reject(new Error('storage down')) };
    const [{ payload }] = backend.tasks.splice(0);
    await expect(runDeletion({ ...context, storage }, payload)).rejects.toThrow('storage down');

    await backend.runSweepTwoHoursLater();

    expect(await scanStoredData(context)).toEqual(removeAccount(dataWithoutPlayer, teamId, player));
  });

  it('finishes when its task is delivered twice at the same time', async () => {
    const backend = await createDeletionBackend();
    const { context, teamId, player } = backend;
    await storeMemberContent(context, teamId, player);
    await backend.callOperation(player, 'deleteAccount');
    const [{ payload }] = backend.tasks;

    await Promise.all([runDeletion(context, payload), runDeletion(context, payload)]);

    const remainingData = await scanStoredData(context);
    expect(listPathsMentioning(remainingData, player)).toEqual([`deletions/user=${player},team=`]);
    expect(remainingData.objectKeys).toEqual([]);
  });

  it('corrects counts when interrupted between deleting a comment and recounting', async () => {
    const backend = await createDeletionBackend();
    const { context, db, teamId, player, teammate } = backend;
    const [post] = await storeMemberContent(context, teamId, teammate);
    await storeFeedback(context, [post], player, teammate);
    await backend.callOperation(player, 'deleteAccount');
    vi.spyOn(db, 'runTransaction').mockRejectedValueOnce(new Error('worker stopped'));
    await expect(backend.runTasks()).rejects.toThrow('worker stopped');
    await db.recursiveDelete(db.collection('reactions'));

    await backend.runSweepTwoHoursLater();

    expect((await db.doc(`posts/${post.target_id}`).get()).get('comment_count')).toBe(0);
  });

  it('finishes through the sweep when the task could not be enqueued', async () => {
    const backend = await createDeletionBackend();
    const { context, teamId, player } = backend;
    await storeMemberContent(context, teamId, player);
    vi.spyOn(context.taskQueue, 'enqueue').mockRejectedValueOnce(new Error('queue down'));
    await backend.callOperation(player, 'deleteAccount');

    await backend.runSweepTwoHoursLater();

    expect(listPathsMentioning(await scanStoredData(context), player)).toEqual([]);
  });

  it('removes a device that another phone registered before its token expired', async () => {
    const backend = await createDeletionBackend();
    await backend.callOperation(backend.player, 'deleteAccount');
    await backend.runTasks();
    const device = await backend.db.collection('devices').add({ user_id: backend.player });

    await backend.runSweepTwoHoursLater();

    expect((await device.get()).exists).toBe(false);
  });

  it('clears created_by in a team that outlives its creator', async () => {
    const { context, db, callOperation, runTasks, coach, teamId } = await createDeletionBackend();
    await context.auth.createUser({ uid: coach });

    await callOperation(coach, 'deleteAccount');
    await runTasks();

    expect((await db.doc(`teams/${teamId}`).get()).get('created_by')).toBeNull();
  });

  it('deletes the Auth user before the task runs', async () => {
    const { context, callOperation, player } = await createDeletionBackend();

    await callOperation(player, 'deleteAccount');

    expect(await findAuthUser(context.auth, { uid: player })).toBeNull();
  });

  it('requires a sign-in within MAX_AUTH_AGE_MS', async () => {
    const { callOperation, player } = await createDeletionBackend();
    const authTimeMs = Date.now() - MAX_AUTH_AGE_MS - 1;

    await expect(callOperation(player, 'deleteAccount', {}, { authTimeMs })).rejects.toMatchObject({
      code: 'recent_sign_in_required',
    });
  });

  it('refuses the only coach until they delete the team', async () => {
    const { callOperation, outsider, otherTeamId } = await createDeletionBackend();
    await expect(callOperation(outsider, 'deleteAccount')).rejects.toMatchObject({
      code: 'only_coach',
    });

    const input = { teamId: otherTeamId, typedName: 'Eastfield Tennis' };
    await callOperation(outsider, 'deleteTeam', input);

    await expect(callOperation(outsider, 'deleteAccount')).resolves.toBeNull();
  });
});

describe('deleteTeam', () => {
  it("deletes all of the team's data and none of another team's", async () => {
    const backend = await createDeletionBackend();
    const { context, callOperation, teamId, otherTeamId, coach, outsider, teammate } = backend;
    await storeMemberContent(context, otherTeamId, outsider);
    const otherTeamData = await scanStoredData(context);
    await storeTeamContent(backend);
    await callOperation(coach, 'rotateInviteCode', { teamId, lifetimeDays: null });
    await callOperation(coach, 'removeMember', { teamId, userId: teammate });

    await callOperation(coach, 'deleteTeam', { teamId, typedName: 'Northside Basketball' });
    await backend.runTasks();

    const remainingData = await scanStoredData(context);
    const otherTeamPaths = listPathsMentioning(otherTeamData, otherTeamId);
    expect(
      Object.keys(remainingData.documents).filter((path) => !path.startsWith('users/')),
    ).toEqual(otherTeamPaths.filter((path) => !path.startsWith('users/')));
    expect(remainingData.objectKeys).toEqual(otherTeamData.objectKeys);
  });
});

describe("a former member's content", () => {
  it('stays with the team by default', async () => {
    const backend = await createDeletionBackend();
    const { context, db, teamId, player } = backend;
    await storeMemberContent(context, teamId, player);

    await backend.callOperation(player, 'leaveTeam', { teamId, shouldDeleteContent: false });
    await backend.runTasks();

    expect((await db.collection('posts').get()).size).toBe(1);
  });

  it('is deleted, except for conversations, on leaving when the member chooses so', async () => {
    const backend = await createDeletionBackend();
    const { context, teamId, coach, player } = backend;
    const { dataWithoutPlayer } = await storeTeamContent(backend);

    await backend.callOperation(player, 'leaveTeam', { teamId, shouldDeleteContent: true });
    await backend.runTasks();
    await deleteThreadCascade(
      context,
      getThreadId({ team_id: teamId, coach_id: coach, player_id: player }),
    );

    const remainingData = await scanStoredData(context);
    expect(listPathsMentioning(remainingData, player)).toEqual([`users/${player}`]);
    expect(remainingData.objectKeys).toEqual(dataWithoutPlayer.objectKeys);
  });

  it('leaves a conversation and its images to the other participant', async () => {
    const backend = await createDeletionBackend();
    const { context, db, callOperation, teamId, coach, secondCoach, player } = backend;
    await storeThread(context, teamId, coach, player);
    await callOperation(secondCoach, 'removeMember', { teamId, userId: coach });

    await callOperation(coach, 'deleteFormerTeamContent', { teamId });
    await backend.runTasks();

    expect((await db.collectionGroup('dm_messages').get()).size).toBe(2);
    expect((await db.collection('media').get()).size).toBe(2);
  });

  it('is deleted later from that team only', async () => {
    const backend = await createDeletionBackend();
    const { context, db, callOperation, teamId, otherTeamId, coach, player } = backend;
    await storeMemberContent(context, teamId, player);
    await storeMemberContent(context, otherTeamId, player);
    await callOperation(coach, 'removeMember', { teamId, userId: player });

    await callOperation(player, 'deleteFormerTeamContent', { teamId });
    await backend.runTasks();

    const posts = await db.collection('posts').get();
    expect(posts.docs.map((post) => post.get('team_id'))).toEqual([otherTeamId]);
  });
});
