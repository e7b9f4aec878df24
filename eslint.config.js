const js = require("@eslint/js");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

/** Each directory of src/ may import only the directories after it. */
const APP_LAYERS = [
  "app",
  "navigation",
  "scenes",
  "containers",
  "widgets",
  "hooks",
  "stores",
  "network",
  "lib",
];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((name) => `./src/${name}`),
  })),
  {
    target: ["./src/components", "./src/services", "./src/theme", "./src/i18n"],
    from: APP_LAYERS.slice(0, -1).map((name) => `./src/${name}`),
  },
  {
    target: "./src/lib",
    from: ["./src/components", "./src/services", "./src/i18n"],
  },
  { target: ["./src", "./index.js"], from: ["./dev", "./server"] },
  { target: "./server/src", from: ["./server/dev", "./src", "./dev"] },
];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "ios", "android", "**/*.d.ts"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      "import/internal-regex": "^~",
      "import/resolver": {
        alias: {
          map: [
            ["~test", "./test/support"],
            ["~", "./src"],
          ],
        },
      },
    },
    rules: {
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": ["error", { zones: importZones }],
    },
  },
  {
    files: ["src/**", "dev/**", "test/**"],
    rules: {
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            "internal",
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["src/lib/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
  {
    files: ["src/**/*.test.js", "test/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["{server,scripts,bench,e2e,test}/**/*.{js,mjs}", "**/*.config.js"],
    languageOptions: { globals: globals.node },
  },
]);
