const { withInfoPlist } = require('expo/config-plugins');

/** 32 zero bytes in base64: the SHA-256 digest of no known public key. */
const UNMATCHABLE_DIGEST = `${'A'.repeat(43)}=`;

/** Makes App Transport Security refuse connections to the domain that receives ML Kit's usage metrics. */
module.exports = function withBlockedMetricsDomain(config) {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = {
      ...plistConfig.modResults.NSAppTransportSecurity,
      NSPinnedDomains: {
        'googleapis.com': {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': UNMATCHABLE_DIGEST }],
        },
      },
    };
    return plistConfig;
  });
};
