import { existsSync } from 'node:fs';
import { mkdir, unlink, writeFile } from 'node:fs/promises';

/** Stands in for react-native-fs, whose `unlink` also rejects for a missing file. */
export const fileSystem = {
  exists: async (path: string) => existsSync(path),
  mkdir: async (path: string) => void (await mkdir(path, { recursive: true })),
  unlink,
  writeFile,
};
