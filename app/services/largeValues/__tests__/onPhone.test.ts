import { largeValues } from '..';

const mockDisk = new Map<string, { text: string; backedUp: boolean }>();

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: async (path: string) => void (mockDisk.get(`file://${path}`)!.backedUp = false) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  File: function (folder: string, name: string) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      write: (text: string) => mockDisk.set(uri, { text, backedUp: true }),
      moveSync: (target: { uri: string }) => mockDisk.set(target.uri, mockDisk.get(uri)!).delete(uri),
    };
  },
}));

test("a therapist's caseload stays out of iOS backups, also once it has been replaced", async () => {
  for (const text of ['first', 'second']) {
    await largeValues.write('children.json', text);
    expect([...mockDisk]).toEqual([['file:///documents/children.json', { text, backedUp: false }]]);
  }
});
