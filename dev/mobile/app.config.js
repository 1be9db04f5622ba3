const path = require("node:path");

const { getConfig } = require("expo/config");

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(
  path.join(__dirname, "../../apps/mobile"),
  { skipPlugins: true },
).exp;

// This project only serves JavaScript. The development build is compiled from apps/mobile.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
