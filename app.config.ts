import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Speech Therapy Listening',
  slug: 'speech-therapy-listening',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
