const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push entitlement, but every notification here is made on the phone. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
