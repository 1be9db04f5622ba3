const path = require("node:path");

const appConfig = require("../../apps/mobile/tailwind.config");

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, "fakes/**/*.tsx")],
};
