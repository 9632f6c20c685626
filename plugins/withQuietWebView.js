// Stops Android's WebView from sending usage figures, and checks of the addresses that it loads, to Google.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SETTINGS = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    for (const [name, value] of Object.entries(SETTINGS))
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    return withManifest;
  });
