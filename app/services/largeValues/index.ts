import { File, Paths } from 'expo-file-system';
import type { LargeValues } from './types';

const fileFor = (name: string): File => new File(Paths.document, name);

export const largeValues: LargeValues = {
  read: async (name) => (fileFor(name).exists ? fileFor(name).text() : undefined),
  write: async (name, text) => {
    const partial = new File(Paths.cache, `${name}.partial`);
    partial.write(text);
    partial.moveSync(fileFor(name), { overwrite: true });
  },
  remove: async (name) => {
    if (fileFor(name).exists) fileFor(name).delete();
  },
};
