import { buildSync } from 'esbuild';
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ROOT = join(__dirname, '..', '..');

/** Bundles a server's source as the release build does, into a folder of its own. */
export function bundleServer(entry = 'server/cli.ts'): { file: string; remove(): void } {
  const folder = join(ROOT, '.cache', 'servers', randomUUID());
  const file = join(folder, 'server', 'cli.mjs');
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile: file,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  return { file, remove: () => rmSync(folder, { recursive: true, force: true }) };
}

export interface ServerProcess {
  url: string;
  pid: number;
  output(): string;
  /** Waits for the next code printed for an address. */
  signInCode(email: string): Promise<string>;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a bundled server on a free loopback port, with no settings but those given. */
export const startServerProcess = (file: string, env: Record<string, string>): Promise<ServerProcess> =>
  watchServer(
    spawn(process.execPath, [file], { cwd: dirname(file), env: { NODE_ENV: 'production', PORT: '0', ...env } }),
  );

/** Waits until a server that has just been spawned says where it listens. */
export async function watchServer(child: ChildProcessWithoutNullStreams): Promise<ServerProcess> {
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  let output = '';
  let readUpTo = 0;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function restOfLine(start: string): Promise<string> {
    for (;;) {
      const at = output.indexOf(start, readUpTo);
      const end = output.indexOf('\n', at);
      if (at >= 0 && end >= 0) return output.slice(at + start.length, (readUpTo = end));
      const more = new Promise((resolve) => child.stdout.once('data', () => resolve('more')));
      if ((await Promise.race([more, exited])) !== 'more') throw new Error(`The server ended:\n${output}`);
    }
  }

  return {
    url: await restOfLine(' is at '),
    pid: child.pid ?? NaN,
    output: () => output,
    signInCode: (email) => restOfLine(`Sign-in code for ${email}: `),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
