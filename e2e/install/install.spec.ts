// `npm run test:install` installs the tarball. With INSTALL_GIT_URL=git+file:///path/to/clone it installs that too.
import { MEGABYTE } from '@server/limits';
import { signInTherapist } from '@server/testing/callers';
import { watchServer } from '@server/testing/serverProcess';
import { execFile, spawn } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { doTheCoreJob } from '../support/coreJob';
import { expect, test } from '../support/test';
import { VOICE } from '../support/voice';

const NAME = 'speech-therapy-listening';
const ROOT = join(__dirname, '..', '..');
const GIT_URL = process.env.INSTALL_GIT_URL;

const run = async (cwd: string, command: string, ...args: string[]) =>
  (await promisify(execFile)(command, args, { cwd, maxBuffer: 64 * MEGABYTE })).stdout;

async function pack(folder: string) {
  const [{ filename, size, files }] = JSON.parse(
    await run(ROOT, 'npm', 'pack', '--json', '--pack-destination', folder),
  );
  console.log(`The tarball has ${files.length} files in ${(size / MEGABYTE).toFixed(1)} MB.`);
  expect(size).toBeLessThan(25 * MEGABYTE);
  return join(folder, filename);
}

const sources = { 'the tarball': pack, ...(GIT_URL && { 'a git URL': async () => GIT_URL }) };

let folder: string;
test.beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'listening-install-'))));
test.afterEach(() => rmSync(folder, { recursive: true }));

for (const [source, locate] of Object.entries(sources)) {
  test(`installed from ${source} in an empty folder, the command serves the app and backend`, async ({ device }) => {
    // Without one, npm would install into the nearest folder above that has packages.
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', '--no-audit', await locate(folder));

    const installed = join(folder, 'node_modules', NAME);
    const contents = () => readdirSync(installed, { recursive: true, encoding: 'utf8' });
    const shipped = contents();
    const expected = /^(dist$|dist.(web|server)|docs|node_modules|package\.json|index\.ts|README|LICEN[CS]E|CREDITS)/;
    expect(shipped.filter((path) => !expected.test(path) || path.endsWith('.map'))).toEqual([]);
    const packages = readdirSync(join(folder, 'node_modules'));
    expect(packages).toContain('fastify');
    expect(
      packages.filter((name) => /^@?(expo|react|esbuild|typescript|tesseract|jest|playwright)/.test(name)),
    ).toEqual([]);

    const command = join(folder, 'node_modules', '.bin', NAME);
    expect(await run(folder, command, '--help')).toMatch(/--port[^]*--data-dir/);
    const server = await watchServer(
      spawn(command, ['--port', '0', '--data-dir', 'data'], { cwd: folder, env: { PATH: process.env.PATH } }),
    );
    try {
      const therapist = await signInTherapist(server);
      const word = await therapist.record('sock');
      expect((await therapist.call(`GET /audio/${word.audioFileId}`)).status).toBe(200);

      const page = await device({ baseURL: server.url, microphone: VOICE, serviceWorkers: 'allow' });
      await doTheCoreJob(page, async () => expect(await server.stop()).toBe(0));
    } finally {
      await server.stop();
    }
    expect(readdirSync(join(folder, 'data'))).toEqual(['server.sqlite']);
    expect(contents()).toEqual(shipped);
  });
}
