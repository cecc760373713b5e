import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { describeMediaStore } from '@/tests/support/mediaStoreContract';
import { fakeMediaStore } from './fakeMediaStore';

jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 40, height: 60 });

describeMediaStore('fake MediaStore', { describe, it, expect }, async () => ({
  mediaStore: fakeMediaStore,
  photo: new Uint8Array([1, 2, 3]),
  readUrl: (url) => new File(url).bytes(),
  writeFile(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.write(bytes);
    return file.uri;
  },
}));
