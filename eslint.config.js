const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

// A layer imports only the layers after it.
const APP_LAYERS = ["app", "providers", "features", "components", "hooks", "stores", "lib"];

const layerZones = APP_LAYERS.map((layer, index) => ({
  target: `apps/mobile/${layer}`,
  from: [...APP_LAYERS.slice(0, index), "native", "testing"].map((name) => `apps/mobile/${name}`),
}));

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.venv/",
    "**/.expo/",
    "**/generated/",
    "**/*.gen.ts",
    "**/test-results/",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      // The type checker covers these, and they parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "apps/mobile/testing/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "apps/mobile", from: "dev" }] },
      ],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "localStorage",
        "navigator",
        "__DEV__",
      ],
    },
  },
  {
    files: ["apps/mobile/{app,features,components,hooks,stores}/**/*.{ts,tsx}"],
    ignores: ["**/*queries.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "date-fns",
              message: "Import date-fns/<function>; Metro bundles all of an index.",
            },
          ],
          patterns: [
            {
              group: ["@/lib/api/generated"],
              message: "Only a feature's queries.ts calls the generated client.",
            },
          ],
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`, and destructure even no dependencies.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
