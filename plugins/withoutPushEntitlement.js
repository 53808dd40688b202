const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds the push entitlement, and the app schedules local notifications only.
// Mods run in reverse order, so this plugin is listed before expo-notifications.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
