import { randomUUID } from 'node:crypto';
import { AppError } from '@clubform/domain/errors';
import { createBackendMediaStore } from '@/services/media/backendMediaStore';

/** A LocalFileSystem on a Map, in which a file's uri is also its persisted name. */
export function createMemoryFileSystem() {
  const files = new Map();
  function requireFile(uri) {
    if (!files.has(uri)) throw new AppError('file_missing', `file ${uri} does not exist`);
    return files.get(uri);
  }
  return {
    files,
    writeFile(bytes) {
      const uri = randomUUID();
      files.set(uri, bytes);
      return uri;
    },
    getSizeBytes: async (uri) => requireFile(uri).length,
    readBytes: async (uri, offset, size) => requireFile(uri).subarray(offset, offset + size),
    persistFile: async (uri) => uri,
    getPersistedUri: async (fileName) => requireFile(fileName) && fileName,
    deletePersistedFile: async (fileName) => void files.delete(fileName),
  };
}

/**
 * The app's upload services, connected in process to an upload fixture as its player.
 * Every request passes through network.send(name, sendRequest), which a test can replace.
 */
export function createUploadClient({ callAs, putPart }) {
  const network = { send: (_name, sendRequest) => sendRequest() };
  const fileSystem = createMemoryFileSystem();
  const callOperation = (name, input) => network.send(name, () => callAs('player', name, input));

  function putBytes({ url, bytes }) {
    const [uploadUrl, partIndex] = url.split('&part=');
    return network.send(`part ${partIndex}`, () =>
      putPart(uploadUrl, partIndex, Buffer.from(bytes)),
    );
  }

  const mediaStore = createBackendMediaStore({ callOperation, fileSystem, putBytes });
  return { network, fileSystem, callOperation, mediaStore };
}
