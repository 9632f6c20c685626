// What app.json cannot say about Android's manifest.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** Stops the WebView from sending usage figures, and checks of the addresses that it loads, to Google. */
const WEB_VIEW = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** At any change that is not listed, such as a keyboard cover snapping on, Android starts the screen anew and unsaved edits go. */
const SURVIVED_CHANGES = [
  'navigation',
  'touchscreen',
  'fontScale',
  'fontWeightAdjustment',
  'colorMode',
  'locale',
  'layoutDirection',
  'mcc',
  'mnc',
];

module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const application = getMainApplicationOrThrow(withManifest.modResults);
    for (const [name, value] of Object.entries(WEB_VIEW))
      addMetaDataItemToMainApplication(application, name, value);
    // A right-to-left layout swaps `left` and `right` in styles, but not in touches or page coordinates.
    application.$['android:supportsRtl'] = 'false';
    const activity = getMainActivityOrThrow(withManifest.modResults).$;
    const changes = new Set([...activity['android:configChanges'].split('|'), ...SURVIVED_CHANGES]);
    activity['android:configChanges'] = [...changes].join('|');
    return withManifest;
  });
