import { formatCalendarDate } from '@clubform/domain/dates';
import { listUploadParts } from '@clubform/domain/uploads';
import sharp from 'sharp';
import { handlePartRequest } from '../../functions/src/media/handlePartRequest';
import { createTestBackend } from './testBackend';
import { createThreadFixture } from './threadFixture';

export const TODAY = formatCalendarDate(new Date());

/** A 60×40 JPEG with a GPS position, whose EXIF orientation turns it to 40×60. */
export function createPhoto() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'orange' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** A test backend with a team and a thread, and each step of an upload by the team's player. */
export async function createUploadFixture(overrides = {}) {
  const backend = createTestBackend(overrides);
  const { context, db, callOperation } = backend;
  const team = await createThreadFixture(db);

  /** caller is a name in team, or "signedOut". */
  const callAs = (caller, name, input) => callOperation(team[caller] ?? null, name, input);

  function putPart(uploadUrl, partIndex, rawBody) {
    const query = Object.fromEntries(new URL(`${uploadUrl}&part=${partIndex}`).searchParams);
    return handlePartRequest(context, { method: 'PUT', query, rawBody });
  }

  async function putParts(uploadUrl, bytes) {
    for (const { index, offsetBytes, sizeBytes } of listUploadParts(bytes.length)) {
      await putPart(uploadUrl, index, bytes.subarray(offsetBytes, offsetBytes + sizeBytes));
    }
  }

  async function uploadImage(kind, bytes) {
    const content = bytes ?? (await createPhoto());
    const input = { kind, sizeBytes: content.length, threadId: team.threadId };
    const { key, uploadUrl } = await callAs('player', 'createUpload', input);
    await putParts(uploadUrl, content);
    return { key, ...(await callAs('player', 'completeUpload', { key })) };
  }

  /** Leaves the row in "uploading". The returned key is the video's id. */
  async function startVideo(sizeBytes = 4, fields = {}) {
    const upload = await callAs('player', 'createUpload', { kind: 'video', sizeBytes });
    await callAs('player', 'createVideo', {
      key: upload.key,
      teamId: team.teamId,
      movementLabel: 'Squat',
      practicedOn: TODAY,
      durationSec: 20,
      ...fields,
    });
    return upload;
  }

  /** Leaves the row in "uploaded", with its task in backend.tasks. */
  async function uploadVideo(bytes = Buffer.from('clip'), fields = {}) {
    const { key, uploadUrl } = await startVideo(bytes.length, fields);
    await putParts(uploadUrl, bytes);
    await callAs('player', 'completeUpload', { key });
    await callAs('player', 'confirmVideo', { videoId: key });
    return key;
  }

  return {
    ...backend,
    team,
    callAs,
    putPart,
    uploadImage,
    startVideo,
    uploadVideo,
    getData: async (documentPath) => (await db.doc(documentPath).get()).data(),
    listData: async (name) => (await db.collection(name).get()).docs.map((entry) => entry.data()),
    listObjectKeys: async () => (await context.storage.list('')).map((object) => object.key),
  };
}
