const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } = require("../app.json").expo;

// Expo Go and the browser apply no config plugins or app ids, so only the appearance is taken from the app's config.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/icon.png" },
};
