const { name, slug, scheme, version, orientation, userInterfaceStyle, android } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
};
