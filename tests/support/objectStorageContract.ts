import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';

/** The behaviour that every ObjectStorage has. Its read URLs must be served while the tests run. */
export function describeObjectStorage(name, storage) {
  async function writeObject(content = '0123456789', key = `${randomUUID()}/content`) {
    await storage.write(key, Buffer.from(content), 'video/mp4');
    return key;
  }

  describe(name, () => {
    it('reads what was written', async () => {
      expect(await text(await storage.read(await writeObject('clip')))).toBe('clip');
    });

    it('writes a stream of unknown length', async () => {
      const chunks = [randomBytes(4_000_000), randomBytes(3_000_000)];
      const key = randomUUID();

      await storage.write(key, Readable.from(chunks), 'video/mp4');

      expect((await buffer(await storage.read(key))).equals(Buffer.concat(chunks))).toBe(true);
    });

    it('keeps one whole body after concurrent writes to a key', async () => {
      const bodies = ['a', 'b', 'c', 'd'].map((letter) => letter.repeat(500_000));
      const key = randomUUID();

      await Promise.all(bodies.map((body) => writeObject(body, key)));

      expect(bodies.includes(await text(await storage.read(key)))).toBe(true);
    });

    it('rejects reading a missing key', async () => {
      await expect(storage.read(randomUUID())).rejects.toThrow();
    });

    it('lists the keys and sizes under a prefix only', async () => {
      const prefix = randomUUID();
      await writeObject('abc', `${prefix}/parts/0`);
      await writeObject('other', `${prefix}-other/parts/0`);

      expect(await storage.list(`${prefix}/`)).toEqual([
        { key: `${prefix}/parts/0`, sizeBytes: 3 },
      ]);
    });

    it('does not list a deleted object', async () => {
      const key = await writeObject();

      await storage.delete(key);

      expect(await storage.list(key)).toEqual([]);
    });

    it('accepts deleting a missing key', async () => {
      await expect(storage.delete(randomUUID())).resolves.toBeUndefined();
    });

    it('serves the content and its type at a read URL', async () => {
      const response = await fetch(await storage.createReadUrl(await writeObject('clip'), 60));

      expect(response.headers.get('content-type')).toBe('video/mp4');
      expect(await response.text()).toBe('clip');
    });

    it('serves a byte range', async () => {
      const url = await storage.createReadUrl(await writeObject('0123456789'), 60);

      const response = await fetch(url, { headers: { Range: 'bytes=2-5' } });

      expect(response.status).toBe(206);
      expect(await response.text()).toBe('2345');
    });

    it('refuses a read URL after its lifetime', async () => {
      const url = await storage.createReadUrl(await writeObject(), 1);

      await expect.poll(async () => (await fetch(url)).status, { timeout: 10_000 }).toBe(403);
    });

    it('refuses a read URL whose key was replaced', async () => {
      const [ownKey, otherKey] = [randomUUID(), randomUUID()];
      await writeObject('other', otherKey);
      const url = await storage.createReadUrl(ownKey, 60);

      expect((await fetch(url.replace(ownKey, otherKey))).status).toBe(403);
    });

    it('answers 404 at the read URL of a deleted object', async () => {
      const key = await writeObject();
      const url = await storage.createReadUrl(key, 60);

      await storage.delete(key);

      expect((await fetch(url)).status).toBe(404);
    });
  });
}
