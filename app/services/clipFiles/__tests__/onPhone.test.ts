import blobUtil from 'react-native-blob-util';
import { clipFiles } from '..';

/** `stepsLeft` counts changes to the disk until the app is killed. */
const mockDisk = { files: new Map<string, Uint8Array>(), stepsLeft: Infinity };

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(async () => {}) },
  fs: {
    lstat: async (path: string) =>
      [...mockDisk.files]
        .filter(([uri]) => uri.startsWith(`file://${encodeURI(path)}/`))
        .map(([uri, bytes]) => ({ filename: uri.split('/').pop(), size: String(bytes.length) })),
  },
}));
jest.mock('expo-file-system', () => {
  const step = (change: () => unknown) => {
    if (mockDisk.stepsLeft-- <= 0) throw new Error('Killed');
    change();
  };
  class Directory {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return [...mockDisk.files.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
  }
  class File extends Directory {
    bytes = async () => mockDisk.files.get(this.uri);
    delete = () => step(() => mockDisk.files.delete(this.uri));
    write(bytes: Uint8Array) {
      step(() => mockDisk.files.set(this.uri, bytes.slice(0, 1)));
      step(() => mockDisk.files.set(this.uri, bytes));
    }
    moveSync(target: File) {
      target.delete();
      step(() => mockDisk.files.set(target.uri, mockDisk.files.get(this.uri)!).delete(this.uri));
    }
  }
  return { Directory, File, Paths: { document: 'file:///My%20App' } };
});

const [OLD, NEW] = [new Uint8Array(3), new Uint8Array(5)];

test('the folder is taken out of iOS backups before a clip goes in', async () => {
  const exclude = jest.mocked(blobUtil.ios.excludeFromBackupKey).mockRejectedValueOnce(new Error('Refused'));
  await expect(clipFiles.write('parent/a', OLD)).rejects.toThrow('Refused');
  expect(mockDisk.files.size).toBe(0);
  await clipFiles.write('parent/a', OLD);
  expect(exclude.mock.calls).toEqual([['/My%20App/clips'], ['/My%20App/clips']]);
});

test.each([0, 1, 2, 3, 4, 5, 6])('killed after %i steps of a Redo, one whole clip is left', async (steps) => {
  await clipFiles.write('parent/a', OLD);
  mockDisk.stepsLeft = steps;
  await clipFiles.write('parent/a', NEW).catch(() => {});
  mockDisk.stepsLeft = Infinity;
  const left = steps < 4 ? OLD : NEW;
  expect(await clipFiles.list()).toEqual([['parent/a', left.length]]);
  expect(await clipFiles.read('parent/a')).toEqual(left);
  expect(mockDisk.files.size).toBe(1);
});
