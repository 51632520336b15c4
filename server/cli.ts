import { fileURLToPath } from 'node:url';
import { describePlace, serve } from './serve';
import { help, readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.argv.slice(2), process.env);
  if (settings === 'help') return console.log(help(process.env));

  // The database holds therapists' addresses and voices: only this user may read the files.
  process.umask(0o077);
  const server = await serve(settings, fileURLToPath(new URL('../web', import.meta.url)));

  // Under npm, Ctrl+C arrives twice: from the terminal and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => console.log('Stopped.'), fail);
    });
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
