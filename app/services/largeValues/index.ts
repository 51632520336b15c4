import { File, Paths } from 'expo-file-system';
import { keepOutOfBackups } from '@/services/backups';
import type { LargeValues } from './types';

const fileFor = (name: string): File => new File(Paths.document, name);

export const largeValues: LargeValues = {
  read: async (name) => (fileFor(name).exists ? fileFor(name).text() : undefined),
  write: async (name, text) => {
    const partial = new File(Paths.cache, `${name}.partial`);
    partial.write(text);
    partial.moveSync(fileFor(name), { overwrite: true });
    // The mark goes with the file, so each new copy needs it.
    await keepOutOfBackups(fileFor(name));
  },
  remove: async (name) => {
    if (fileFor(name).exists) fileFor(name).delete();
  },
};
