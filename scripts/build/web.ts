import { execSync } from 'node:child_process';
import { compressFiles } from './compress';
import { copyScannerFiles } from './scanners';
import { writeServiceWorkers } from './serviceWorkers';

const FOLDER = 'dist/web';

async function build(): Promise<void> {
  // The web app talks to the server that sent it, so a phone's setting must not stop this build.
  const env = { ...process.env, EXPO_PUBLIC_SERVER_URL: '' };
  execSync(`npx expo export --platform web --output-dir ${FOLDER}`, { stdio: 'inherit', env });
  copyScannerFiles(FOLDER);
  await writeServiceWorkers(FOLDER);
  await compressFiles(FOLDER);
}

void build();
