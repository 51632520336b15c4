import { fileURLToPath } from 'node:url';
import { describePlace, serve } from './serve';
import { help, NAME, readSettings } from './settings';

const PARENT = process.ppid;
const PARENT_CHECK_MS = 200;

async function main(): Promise<void> {
  const settings = readSettings(process.argv.slice(2), process.env);
  if (settings === 'help') return console.log(help(process.env));

  // The database holds therapists' addresses and voices: only this user may read the files.
  process.umask(0o077);
  const server = await serve(settings, fileURLToPath(new URL('../web', import.meta.url)));

  // Under npm, Ctrl+C arrives twice: from the terminal and passed on by npm.
  let stopping: Promise<void> | undefined;
  function stop(): void {
    stopping ??= server.stop().then(() => console.log('Stopped.'), fail);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
  // `npm start` passes a signal only to the shell between it and the server, and some shells just end.
  if (process.env.npm_lifecycle_event === 'start' && process.env.npm_package_name === NAME) {
    setInterval(() => process.ppid !== PARENT && stop(), PARENT_CHECK_MS).unref();
  }
  console.log(`Speech Therapy Listening is at ${server.url}`);
  console.log(`Its data is in ${describePlace(settings.database)}`);
  if (!settings.mail) console.log('No SMTP_URL is set, so therapists’ sign-in codes are printed here.');
}

function fail(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

main().catch(fail);
