const { availableParallelism } = require("node:os");

// Formatted dates in screen tests must not depend on the computer. Jest's workers inherit these values.
process.env.TZ = "Europe/London";
process.env.LC_ALL = "en_GB.UTF-8";

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

const nodeProject = {
  ...sharedOptions,
  displayName: "node",
  testMatch: ["<rootDir>/test/{domain,functions,rules}/**/*.test.ts"],
  restoreMocks: true,
  transform: {
    "\\.ts$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: ["dynamic-import-node", "@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{screens,services}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/screens/support/setUpNativeMocks.ts"],
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry|@gorhom|@shopify|standard-navigation|marked))",
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
  };
}

module.exports = {
  projects: [nodeProject, createNativeProject("ios"), createNativeProject("android")],
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  // Also makes Jest use a worker for a single file, which is the only way that `LC_ALL` takes effect.
  workerIdleMemoryLimit: "1500MB",
};
