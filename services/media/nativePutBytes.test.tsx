import { File, Paths } from 'expo-file-system';
import { nativePutBytes } from './nativePutBytes';

const REQUEST = { url: 'https://upload.example', bytes: new Uint8Array([1, 2, 3]) };

describe('nativePutBytes', () => {
  it('sends the bytes with PUT and reports progress', async () => {
    const onProgress = jest.fn();
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (_url, options) {
      options.onProgress({ bytesSent: 2, totalBytes: 3 });
      return { status: 204, body: `${options.httpMethod} ${this.bytesSync().join()}` };
    });

    expect(await nativePutBytes({ ...REQUEST, onProgress })).toEqual({
      status: 204,
      body: 'PUT 1,2,3',
    });
    expect(onProgress).toHaveBeenCalledWith(2);
  });

  it.each([
    ['unavailable', undefined],
    ['cancelled', { aborted: true }],
  ])('rejects with %s when the task fails and signal is %o', async (code, signal) => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('task failed'));

    await expect(nativePutBytes({ ...REQUEST, signal })).rejects.toMatchObject({ code });
  });

  it('deletes its temporary file after a failure', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('task failed'));

    await expect(nativePutBytes(REQUEST)).rejects.toThrow();

    expect(Paths.cache.list()).toEqual([]);
  });
});
