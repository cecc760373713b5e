import { createHash } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import {
  ADDRESS_BURST_LIMIT,
  ADDRESS_DAILY_LIMIT,
  CALLER_SHARD_LIMIT,
  getCallerShardId,
} from '../../functions/src/auth/requestSignInCode';
import { computeKeyedHash, MAX_CODE_ATTEMPT_COUNT } from '../../functions/src/auth/signInCodes';
import { createTestBackend } from '../support/testBackend';

const EMAIL = 'maya@school.example';
const INVALID_CODE = { code: 'sign_in_code_invalid' };

function createCodeBackend(overrides = {}) {
  const backend = createTestBackend(overrides);
  const requestCode = (email = EMAIL, caller = {}) =>
    backend.callOperation(null, 'requestSignInCode', { email }, caller);
  const redeemCode = (code, email = EMAIL) =>
    backend.callOperation(null, 'redeemSignInCode', { email, code });

  async function receiveCode(email = EMAIL) {
    await requestCode(email);
    return backend.emails.at(-1).text.match(/\d{6}/)[0];
  }

  function exhaustLimit(limit, subjectId) {
    const count = limit.maxCount;
    const expires_at = Timestamp.fromMillis(Date.now() + limit.windowMs);
    return backend.db.doc(`rate_limits/${limit.name}_${subjectId}`).set({ count, expires_at });
  }

  return {
    ...backend,
    auth: backend.context.auth,
    requestCode,
    receiveCode,
    redeemCode,
    exhaustLimit,
  };
}

const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

const decodeJwtPayload = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

/** The Auth emulator's password hash ends with the password itself. */
async function hasPassword(auth, password) {
  return (await auth.getUserByEmail(EMAIL)).passwordHash.endsWith(`password=${password}`);
}

describe('requestSignInCode', () => {
  it('emails the normalized address', async () => {
    const { requestCode, emails } = createCodeBackend();

    await requestCode(' Maya@School.Example ');

    expect(emails).toMatchObject([{ to: EMAIL, text: expect.stringMatching(/\b\d{6}\b/) }]);
  });

  it('stores neither the code, its unkeyed hash nor the address', async () => {
    const { receiveCode, db } = createCodeBackend();

    const code = await receiveCode();

    const [document] = (await db.collection('sign_in_codes').get()).docs;
    const storedText = JSON.stringify([document.id, document.data()]);
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain(createHash('sha256').update(code).digest('hex'));
    expect(storedText).not.toContain(EMAIL);
  });

  it('sets the expiry 10 minutes ahead', async () => {
    const { requestCode, db } = createCodeBackend();

    await requestCode();

    const [document] = (await db.collection('sign_in_codes').get()).docs;
    const lifetimeMs = document.get('expires_at').toMillis() - document.createTime.toMillis();
    expect(Math.round(lifetimeMs / 60_000)).toBe(10);
  });

  it('responds the same for an address with and without an account', async () => {
    const { requestCode, auth } = createCodeBackend();
    await auth.createUser({ email: EMAIL });

    expect(await requestCode(EMAIL)).toEqual(await requestCode('new@school.example'));
  });

  it('limits requests for one address across callers', async () => {
    const { requestCode } = createCodeBackend();
    for (const index of range(ADDRESS_BURST_LIMIT.maxCount)) {
      await requestCode(EMAIL, { ipAddress: `192.0.2.${index}` });
    }

    await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('sends nothing beyond the daily limit of an address', async () => {
    const { context, requestCode, exhaustLimit, emails } = createCodeBackend();
    await exhaustLimit(ADDRESS_DAILY_LIMIT, computeKeyedHash(context, EMAIL));

    await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited_for_day' });
    expect(emails).toEqual([]);
  });

  it('limits one caller without affecting another', async () => {
    const { context, requestCode, exhaustLimit } = createCodeBackend();
    const caller = { ipAddress: '192.0.2.1' };
    await exhaustLimit(CALLER_SHARD_LIMIT, getCallerShardId(context, caller, EMAIL));

    await expect(requestCode(EMAIL, caller)).rejects.toMatchObject({
      code: 'rate_limited_for_hour',
    });
    await expect(requestCode(EMAIL, { ipAddress: '192.0.2.2' })).resolves.toBeNull();
  });

  it('serves a class of 40 at once from one IP address', async () => {
    const { requestCode, emails } = createCodeBackend();

    await Promise.all(range(40).map((index) => requestCode(`student${index}@school.example`)));

    expect(emails).toHaveLength(40);
  });

  it('allows one code each to a club of 300 on one IP address', () => {
    const { context } = createCodeBackend();
    const caller = { ipAddress: '192.0.2.1' };

    const countByShard = countBy(range(300), (index) =>
      getCallerShardId(context, caller, `student${index}@school.example`),
    );

    expect(Math.max(...Object.values(countByShard))).toBeLessThan(CALLER_SHARD_LIMIT.maxCount);
  });

  it('reports email_not_sent when the mailer fails', async () => {
    const mailer = { send: () => Promise.reject(new Error('ECONNREFUSED')) };
    const { requestCode } = createCodeBackend({ mailer });

    await expect(requestCode()).rejects.toMatchObject({ code: 'email_not_sent' });
  });

  it('keeps the earlier code valid when the mailer fails', async () => {
    const { context, requestCode, receiveCode, redeemCode } = createCodeBackend();
    const code = await receiveCode();
    vi.spyOn(context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

    await Promise.allSettled([requestCode()]);

    await expect(redeemCode(code)).resolves.toHaveProperty('customToken');
  });

  it("does not count unsent codes against the address's limits", async () => {
    const { context, requestCode } = createCodeBackend();
    const send = vi.spyOn(context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    for (let count = 0; count < ADDRESS_BURST_LIMIT.maxCount; count += 1) {
      await Promise.allSettled([requestCode()]);
    }
    send.mockRestore();

    await expect(requestCode()).resolves.toBeNull();
  });
});

describe('redeemSignInCode', () => {
  it('creates a verified account for a new address', async () => {
    const { receiveCode, redeemCode, auth } = createCodeBackend();

    const { customToken } = await redeemCode(await receiveCode());

    const { uid } = decodeJwtPayload(customToken);
    expect(await auth.getUser(uid)).toMatchObject({ email: EMAIL, emailVerified: true });
  });

  it('signs in to a verified account and keeps its password', async () => {
    const { receiveCode, redeemCode, auth } = createCodeBackend();
    const user = await auth.createUser({ email: EMAIL, password: 'password', emailVerified: true });

    const result = await redeemCode(await receiveCode());

    expect(decodeJwtPayload(result.customToken).uid).toBe(user.uid);
    expect(result.wasPasswordInvalidated).toBe(false);
    expect(await hasPassword(auth, 'password')).toBe(true);
  });

  it('accepts a code once among concurrent requests', async () => {
    const { receiveCode, redeemCode } = createCodeBackend();
    const code = await receiveCode();

    const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects an expired code', async () => {
    const { receiveCode, redeemCode, db } = createCodeBackend();
    const code = await receiveCode();
    const [document] = (await db.collection('sign_in_codes').get()).docs;
    await document.ref.update({ expires_at: Timestamp.now() });

    await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it("rejects another address's code", async () => {
    const { receiveCode, redeemCode } = createCodeBackend();
    const code = await receiveCode('jun@school.example');

    await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts the correct code on the last attempt', async () => {
    const { receiveCode, redeemCode } = createCodeBackend();
    const code = await receiveCode();
    for (let count = 1; count < MAX_CODE_ATTEMPT_COUNT; count += 1) {
      await expect(redeemCode(getWrongCode(code))).rejects.toMatchObject(INVALID_CODE);
    }

    await expect(redeemCode(code)).resolves.toHaveProperty('customToken');
  });

  it('rejects the correct code after MAX_CODE_ATTEMPT_COUNT concurrent wrong ones', async () => {
    const { receiveCode, redeemCode } = createCodeBackend();
    const code = await receiveCode();
    await Promise.allSettled(
      range(MAX_CODE_ATTEMPT_COUNT).map(() => redeemCode(getWrongCode(code))),
    );

    await expect(redeemCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('refuses a disabled account', async () => {
    const { receiveCode, redeemCode, auth } = createCodeBackend();
    await auth.createUser({ email: EMAIL, disabled: true });

    await expect(redeemCode(await receiveCode())).rejects.toMatchObject({
      code: 'account_disabled',
    });
  });
});

describe('redeemSignInCode for an unverified account', () => {
  async function redeemForUnverifiedAccount() {
    const backend = createCodeBackend();
    const { uid } = await backend.auth.createUser({ email: EMAIL, password: 'earlier-password' });
    await backend.db.doc('devices/earlier-device').set({ user_id: uid });
    const result = await backend.redeemCode(await backend.receiveCode());
    return { ...backend, uid, result };
  }

  it('invalidates the password and says so', async () => {
    const { auth, result } = await redeemForUnverifiedAccount();

    expect(await hasPassword(auth, 'earlier-password')).toBe(false);
    expect(result.wasPasswordInvalidated).toBe(true);
  });

  it('refuses account deletion from an earlier session', async () => {
    const { callOperation, uid } = await redeemForUnverifiedAccount();

    await expect(
      callOperation(uid, 'deleteAccount', {}, { authTimeMs: Date.now() - 60_000 }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('detaches earlier push devices', async () => {
    const { db } = await redeemForUnverifiedAccount();

    expect((await db.collection('devices').get()).empty).toBe(true);
  });

  it('marks the address as verified', async () => {
    const { auth, uid } = await redeemForUnverifiedAccount();

    expect((await auth.getUser(uid)).emailVerified).toBe(true);
  });
});

describe('verifyEmail', () => {
  it('verifies the address and keeps the password', async () => {
    const { auth, callOperation, receiveCode } = createCodeBackend();
    const { uid } = await auth.createUser({ email: EMAIL, password: 'password' });

    await callOperation(uid, 'verifyEmail', { code: await receiveCode() });

    expect((await auth.getUser(uid)).emailVerified).toBe(true);
    expect(await hasPassword(auth, 'password')).toBe(true);
  });

  it("rejects another address's code", async () => {
    const { auth, callOperation, receiveCode } = createCodeBackend();
    const { uid } = await auth.createUser({ email: EMAIL, password: 'password' });
    const code = await receiveCode('jun@school.example');

    await expect(callOperation(uid, 'verifyEmail', { code })).rejects.toMatchObject(INVALID_CODE);
  });
});
