import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { nativeFileSystem } from './nativeFileSystem';

function writeCacheFile() {
  const file = new File(Paths.cache, `${randomUUID()}.mov`);
  file.write(new Uint8Array([10, 11, 12, 13, 14]));
  return file.uri;
}

describe('nativeFileSystem', () => {
  it('reads a range without loading the whole file', async () => {
    const wholeFileReads = ['bytes', 'bytesSync'].map((name) => jest.spyOn(File.prototype, name));

    const bytes = await nativeFileSystem.readBytes(writeCacheFile(), 1, 3);

    expect([...bytes]).toEqual([11, 12, 13]);
    for (const read of wholeFileReads) expect(read).not.toHaveBeenCalled();
  });

  it('moves a persisted file from the cache to the document directory', async () => {
    const cacheUri = writeCacheFile();

    const uri = await nativeFileSystem.getPersistedUri(
      await nativeFileSystem.persistFile(cacheUri),
    );

    expect(uri.startsWith(Paths.document.uri)).toBe(true);
    expect([await nativeFileSystem.getSizeBytes(uri), new File(cacheUri).exists]).toEqual([
      5,
      false,
    ]);
  });

  it('reports a deleted file as missing', async () => {
    const fileName = await nativeFileSystem.persistFile(writeCacheFile());

    await nativeFileSystem.deletePersistedFile(fileName);

    await expect(nativeFileSystem.getPersistedUri(fileName)).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  it('accepts deleting a missing file', async () => {
    await expect(nativeFileSystem.deletePersistedFile('missing.mov')).resolves.toBeUndefined();
  });
});
