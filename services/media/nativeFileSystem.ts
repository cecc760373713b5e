import { AppError } from '@clubform/domain/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { LocalFileSystem } from './localFileSystem';

function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function requireFile(file: File): File {
  if (!file.exists) throw new AppError('file_missing', `file ${file.uri} does not exist`);
  return file;
}

export const nativeFileSystem: LocalFileSystem = {
  async getSizeBytes(uri) {
    return requireFile(new File(uri)).size;
  },

  // File.slice() and File.bytes() load the whole file, which a phone cannot hold at 200 MB.
  async readBytes(uri, offsetBytes, sizeBytes) {
    const handle = requireFile(new File(uri)).open(FileMode.ReadOnly);
    try {
      handle.offset = offsetBytes;
      return handle.readBytes(sizeBytes);
    } finally {
      handle.close();
    }
  },

  async persistFile(uri) {
    const file = requireFile(new File(uri));
    const directory = getUploadDirectory();
    directory.create({ idempotent: true });
    const fileName = `${randomUUID()}${file.extension}`;
    await file.move(new File(directory, fileName));
    return fileName;
  },

  async getPersistedUri(fileName) {
    return requireFile(new File(getUploadDirectory(), fileName)).uri;
  },

  async deletePersistedFile(fileName) {
    const file = new File(getUploadDirectory(), fileName);
    if (file.exists) file.delete();
  },
};
