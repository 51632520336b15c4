import { execSync } from 'node:child_process';

execSync('npx expo export --platform web --output-dir dist/web', { stdio: 'inherit' });
