const path = require("node:path");

const NODE_MODULES = path.join(__dirname, "../node_modules");

/** Every test runs as Android. One named `*.platform.test.*` runs as iOS too. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    // test/setup.ts inspects each screen before it unmounts it.
    setupFiles: ["@testing-library/react-native/dont-cleanup-after-each"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev"],
    transformIgnorePatterns: [
      "/node_modules/(?!(.*react-native|expo|@expo|@gorhom|@shopify|standard-navigation))",
      "/node_modules/lucide-react-native/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^axios$": `${NODE_MODULES}/axios/dist/node/axios.cjs`,
      "^lucide-react-native/icons/(.*)$": `${NODE_MODULES}/lucide-react-native/dist/cjs/icons/$1.js`,
    },
  };
}

module.exports = {
  // React Native loads its components at their first use, and the first test transforms them.
  testTimeout: 180_000,
  projects: [
    createProject("android", ["<rootDir>/**/*.test.{ts,tsx}"]),
    createProject("ios", ["<rootDir>/**/*.platform.test.{ts,tsx}"]),
  ],
};
