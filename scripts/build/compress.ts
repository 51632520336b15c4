import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const WORTH_IT = /\.(js|ttf|wasm)$/;
// The highest quality takes twenty times as long.
const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Puts a Brotli copy beside each large file, for the server to send as it is. */
export async function compressFiles(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((name) => WORTH_IT.test(name));
  await Promise.all(
    files.map(async (name) => {
      const file = join(folder, name);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), OPTIONS));
    }),
  );
}
