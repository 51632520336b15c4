import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palette } from './app/design-system/primitives/palette';
import { version } from './package.json';
import unusedPermissions from './plugins/unusedPermissions';

/** Change it to one of your own before a store release. */
const APP_ID = 'org.speechtherapylistening.app';

/** The one setting of a phone build. Without it the app works on its own. */
function checkServer(address: string | undefined): void {
  if (!address) return;
  const found = `but is "${address}".`;
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an address such as https://listen.example.org, ${found}`);
  }
  if (process.env.NODE_ENV === 'production' && !address.startsWith('https://')) {
    throw new Error(`A release build refuses plain HTTP. EXPO_PUBLIC_SERVER_URL must start with https://, ${found}`);
  }
}

const microphonePermission = 'Lets you record the words for listening practice.';
const cameraPermission = 'Lets you scan a QR code or a sheet of words. No picture is kept or sent.';
const picture = (name: string): string => `./app/assets/${name}.png`;

const config: ExpoConfig = {
  name: 'Speech Therapy Listening',
  slug: 'speech-therapy-listening',
  version,
  icon: picture('icon'),
  userInterfaceStyle: 'automatic',
  backgroundColor: palette.night.screen,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // A home screen has room for about twelve letters.
      CFBundleDisplayName: 'Listening',
      // A debug build loads its code from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A backup would carry the parents' recordings off the device.
    allowBackup: false,
    blockedPermissions: unusedPermissions,
    adaptiveIcon: {
      foregroundImage: picture('adaptive-icon'),
      monochromeImage: picture('monochrome-icon'),
      backgroundColor: palette.night.card,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: picture('favicon') },
  plugins: [
    // First, because a plugin's changes are made after those of the plugins below it.
    './plugins/withNoOutsideServices',
    './plugins/withRoomForRecords',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-notifications', { icon: picture('notification-icon'), color: palette.orange.fill }],
    // Its backup rules also keep the app's files out of a transfer to a new phone.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: picture('splash'), imageWidth: 220, backgroundColor: palette.night.screen }],
  ],
};

// A function, because Expo loads this file once, before it has read .env or set NODE_ENV.
export default function checkedConfig(): ExpoConfig {
  checkServer(process.env.EXPO_PUBLIC_SERVER_URL);
  return config;
}
