const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const replaceElement = (elements = [], attributes) => [
  ...elements.filter((element) => element.$['android:name'] !== attributes['android:name']),
  { $: attributes },
];

/** Configures ML Kit, which reads serial labels on Android. */
module.exports = function withTextRecognition(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(manifestConfig.modResults));

    // Google Play then downloads the model with the app, so that the first scan works offline.
    application['meta-data'] = replaceElement(application['meta-data'], {
      'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
      'android:value': 'ocr',
      // expo-dev-launcher sets another value in debug builds, which would fail the manifest merge.
      'tools:replace': 'android:value',
    });

    // ML Kit has no switch for its usage metrics. Without this service, their transport finds no backend.
    application.service = replaceElement(application.service, {
      'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    });
    return manifestConfig;
  });
};
