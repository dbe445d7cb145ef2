const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const DISABLED_FIREBASE_SETTINGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * expo-notifications prepares the app for push, which Kitcall does not use. This removes the iOS push
 * entitlement and keeps Firebase Messaging from contacting Google. List it before expo-notifications:
 * the plugin listed first modifies a file last.
 */
module.exports = function withLocalNotificationsOnly(config) {
  const configWithoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withAndroidManifest(configWithoutPush, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const name of DISABLED_FIREBASE_SETTINGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifest;
  });
};
