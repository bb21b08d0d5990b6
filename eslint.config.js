const fs = require("node:fs");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A layer imports only the layers after it.
const LAYERS = [
  ["app"],
  ["features"],
  ["components"],
  ["hooks"],
  ["context"],
  ["api", "services"],
  ["utils", "constants", "locales"],
];
const SHARED_FEATURES = ["payment", "contacts", "lines"];

const resolvePath = (directory) => `${__dirname}/mobile/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(resolvePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(resolvePath),
}));
const featureZones = fs.readdirSync(resolvePath("features")).map((feature) => ({
  target: resolvePath(`features/${feature}`),
  from: resolvePath("features"),
  except: [...new Set([feature, ...SHARED_FEATURES])],
  message: "Reach another feature by route.",
}));
const standInZone = { target: resolvePath("."), from: ["dev", "test"].map(resolvePath) };

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "server", "mobile/api/generated", "playwright-report"]),
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: resolvePath("tsconfig.json") } },
    },
    rules: {
      // tsc reports these.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-empty": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: ["mobile/dev/**", "mobile/test/**", "**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, standInZone] },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              message: "Import lucide-react-native/icons/<name>; the root adds 2 MB.",
              allowTypeImports: true,
            },
            { name: "zod", message: "Import zod/v3; Metro cannot prune version 4's 380 KB." },
          ],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
]);
