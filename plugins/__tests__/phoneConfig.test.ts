import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function expo(script, args, env = {}) {
  const options = {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: '', ...env },
    stdio: 'pipe',
    maxBuffer: 1e8,
    timeout: 60_000,
  };
  return execFileSync(process.execPath, [`node_modules/expo/bin/${script}`, ...args], options);
}
const run = (script, args, env) => JSON.parse(expo(script, [...args, '--json'], env));
const introspect = (env) => run('cli', ['config', '--type', 'introspect'], env)._internal.modResults;

const { ios, android } = introspect();
const { manifest } = android.manifest;
const [application] = manifest.application;
const namesOf = (nodes) => nodes.map(({ $ }) => $['android:name']);
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const metaData = Object.fromEntries(application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]));

const linked = [
  ...Object.keys(run('autolinking', ['react-native-config', '-p', 'android']).dependencies),
  ...run('autolinking', ['resolve', '-p', 'android']).modules.map(({ packageName }) => packageName),
];

test('sound carries on in the background, and nothing else does', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  const services = application.service.filter((service) => !isRemoved(service));
  expect(services.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
});

test('iOS is asked for the camera and the microphone alone, in our own words', () => {
  expect(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSCameraUsageDescription', expect.stringContaining('QR code')],
    ['NSMicrophoneUsageDescription', expect.stringContaining('record the words')],
  ]);
  expect(ios.entitlements).toEqual({});
});

test("Android is asked for nothing unused, counting what the libraries' own manifests add", () => {
  const fromLibraries = linked
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
  const removed = namesOf(manifest['uses-permission'].filter(isRemoved));
  const asked = [...namesOf(manifest['uses-permission']), ...fromLibraries].filter((name) => !removed.includes(name));
  expect([...new Set(asked)].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(removed).toEqual(
    expect.arrayContaining([
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]),
  );
});

test('backups, plain HTTP, updates over the air, Firebase and ML Kit reports are off', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:usesCleartextTraffic': 'false',
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(metaData).toMatchObject({
    'expo.modules.updates.ENABLED': 'false',
    firebase_messaging_auto_init_enabled: 'false',
  });
  const removed = namesOf(
    [...application.service, ...application.receiver, ...application['meta-data']].filter(isRemoved),
  );
  expect(removed.map((name) => name.split('.').at(-1))).toEqual([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
    'DEPENDENCIES',
  ]);
});

test("Android's record storage is larger than its usual 6 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('the native libraries are linked, though they are development dependencies', () => {
  expect(linked).toEqual(
    expect.arrayContaining(['expo-audio', 'react-native-device-info', 'react-native-volume-manager']),
  );
});

test('a server setting that is not an address stops the build', () => {
  expect(() => introspect({ EXPO_PUBLIC_SERVER_URL: 'listen.example.org' })).toThrow(/must be an address/);
});

test.each([
  ['an export', 'export --platform android --output-dir .cache/refused'],
  [
    'the bundling step of Xcode and Gradle',
    'export:embed --platform ios --dev false --bundle-output .cache/refused.js',
  ],
])('a plain HTTP address stops %s', (_, command) => {
  const env = { NODE_ENV: '', EXPO_PUBLIC_SERVER_URL: 'http://listen.example.org' };
  expect(() => expo('cli', command.split(' '), env)).toThrow(/A release build refuses plain HTTP/);
});

test.each([
  ['development', 'http://192.168.1.20:8080'],
  ['production', 'https://listen.example.org'],
  ['production', ''],
])('a %s build accepts the address "%s"', (NODE_ENV, EXPO_PUBLIC_SERVER_URL) => {
  expect(run('cli', ['config'], { NODE_ENV, EXPO_PUBLIC_SERVER_URL }).slug).toBe('speech-therapy-listening');
});
