const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

// ML Kit has no switch for its usage reports. Without these parts it has nothing to send them with.
const TRANSPORT = 'com.google.android.datatransport.runtime';
const UPLOAD_SERVICES = [
  `${TRANSPORT}.backends.TransportBackendDiscovery`,
  `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const UPLOAD_RECEIVERS = [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];
// Makes Play services download a scanner screen that the app never opens.
const DOWNLOADS = ['com.google.mlkit.vision.DEPENDENCIES'];

/**
 * @template {{ $: { 'android:name': string } }} Component
 * @param {Component[] | undefined} components
 * @param {string[]} names
 */
function markRemoved(components = [], names) {
  return [
    ...components.filter(({ $ }) => !names.includes($['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/**
 * Keeps the libraries from contacting their makers, and the app from plain HTTP. Debug builds allow that again in a
 * manifest of their own.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNoOutsideServices(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(withoutPush, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    application.service = markRemoved(application.service, UPLOAD_SERVICES);
    application.receiver = markRemoved(application.receiver, UPLOAD_RECEIVERS);
    application['meta-data'] = markRemoved(application['meta-data'], DOWNLOADS);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
};
