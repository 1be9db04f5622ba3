const path = require("node:path");

const tokens = require("./lib/tokens.json");

const themeColors = Object.keys(tokens.dark).map((name) => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "{app,components,features,native,providers}/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      ...Object.fromEntries(themeColors),
      transparent: "transparent",
      scrim: "rgb(0 0 0 / 0.6)",
    },
    fontFamily: {
      regular: "NunitoSans-Regular",
      semibold: "NunitoSans-SemiBold",
      bold: "NunitoSans-Bold",
      extrabold: "NunitoSans-ExtraBold",
    },
    extend: {
      borderRadius: { input: "14px", card: "20px", sheet: "24px" },
      spacing: { control: "52px" },
    },
  },
  // Each weight is a font family of its own, because Android cannot pick a weight from a file.
  corePlugins: { fontWeight: false },
};
