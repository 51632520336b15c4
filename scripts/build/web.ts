import { execSync } from 'node:child_process';
import { compressFiles } from './compress';
import { copyScannerFiles } from './scanners';
import { writeServiceWorkers } from './serviceWorkers';

const FOLDER = 'dist/web';

async function build(): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ${FOLDER}`, { stdio: 'inherit' });
  copyScannerFiles(FOLDER);
  await writeServiceWorkers(FOLDER);
  await compressFiles(FOLDER);
}

void build();
