const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY_BLOCK = `
dependencies {
    implementation("com.google.mlkit:text-recognition:16.0.1")
}
`;

// expo-text-extractor depends on the ML Kit variant that downloads its model at first use, and fails until then.
// This artifact puts the model into the app behind the same API, so that a label is read offline from the start.
module.exports = function withBundledTextModel(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(DEPENDENCY_BLOCK)) {
      gradleConfig.modResults.contents += DEPENDENCY_BLOCK;
    }
    return gradleConfig;
  });
};
