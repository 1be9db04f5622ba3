const path = require("node:path");

// Packages that ship JSX, Flow or ES modules, which Babel must transform for jest.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "nativewind",
  "@shopify/flash-list",
  "standard-navigation",
  "until-async",
  "rettime",
  "@open-draft",
  "msw",
  "@mswjs",
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        {
          configFile: path.join(__dirname, "babel.config.js"),
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
    ],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // jest has no XMLHttpRequest, so these resolve to their Node builds.
      "^axios$": require.resolve("axios"),
      "^msw/node$": require.resolve("msw/node"),
      "^@mswjs/interceptors/ClientRequest$": require.resolve("@mswjs/interceptors/ClientRequest"),
    },
    clearMocks: true,
  };
}

module.exports = { testTimeout: 120_000, projects: [buildProject("ios"), buildProject("android")] };
