const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

function declareOptionalFeatures(config) {
  const { manifest } = config.modResults;
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    (feature) => !CAMERA_FEATURES.includes(feature.$['android:name']),
  );
  manifest['uses-feature'] = [
    ...otherFeatures,
    ...CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    })),
  ];
  return config;
}

/** The CAMERA permission implies a rear camera, so Google Play would hide the app without one. */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, declareOptionalFeatures);
};
