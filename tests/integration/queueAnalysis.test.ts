import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUploadFixture } from '../support/uploadFixture';

/** Runs each transaction twice, as the SDK does when an applied commit returns an error. */
function repeatTransactions(db) {
  const runTransaction = db.runTransaction.bind(db);
  const spy = vi.spyOn(db, 'runTransaction').mockImplementation(async (updateFunction) => {
    await runTransaction(updateFunction);
    return runTransaction(updateFunction);
  });
  onTestFinished(() => spy.mockRestore());
}

describe('when an applied transaction is retried', () => {
  it('confirmVideo enqueues the stored job', async () => {
    const { db, callAs, startVideo, putPart, getData, tasks } = await createUploadFixture();
    const { key: videoId, uploadUrl } = await startVideo();
    await putPart(uploadUrl, 0, Buffer.from('clip'));
    await callAs('player', 'completeUpload', { key: videoId });
    repeatTransactions(db);

    await callAs('player', 'confirmVideo', { videoId });

    const { job_id: jobId } = await getData(`videos/${videoId}`);
    expect(tasks).toEqual([{ name: 'analyzeVideo', payload: { videoId, jobId } }]);
  });

  it('retryAnalysis enqueues the stored job', async () => {
    const { db, callAs, uploadVideo, getData, tasks } = await createUploadFixture();
    const videoId = await uploadVideo();
    await db.doc(`videos/${videoId}`).update({ status: 'failed' });
    repeatTransactions(db);

    await callAs('player', 'retryAnalysis', { videoId });

    const { job_id: jobId } = await getData(`videos/${videoId}`);
    expect(tasks.slice(1)).toEqual([{ name: 'analyzeVideo', payload: { videoId, jobId } }]);
  });
});
