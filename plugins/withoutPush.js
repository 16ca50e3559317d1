const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications always asks for remote push, which local notifications do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
