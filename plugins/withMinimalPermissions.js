const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

// expo-notifications always adds the push entitlement, and the app schedules local notifications only.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

// expo-image-picker needs this permission to open the camera, but only up to API level 28.
function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest['uses-permission'];
    const { $: attributes } = permissions.find(({ $ }) => $['android:name'] === WRITE_STORAGE_PERMISSION);
    attributes['android:maxSdkVersion'] = '28';
    attributes['tools:replace'] = 'android:maxSdkVersion';
    return manifestConfig;
  });
}

// Mods run in reverse order, so app.json lists this plugin first.
module.exports = function withMinimalPermissions(config) {
  return withLimitedStoragePermission(withoutPushEntitlement(config));
};
