const { availableParallelism } = require("node:os");

const MAX_WORKER_COUNT = 4;
const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "supercluster",
  "kdbush",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpEnvironment.js"],
    moduleNameMapper: {
      "^~/(.*)$": "<rootDir>/src/$1",
      "^~test/(.*)$": "<rootDir>/test/support/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
    ],
  };
}

// Workers inherit this, so clock times in assertions are the same everywhere.
process.env.TZ = "America/New_York";

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also pays for transforming its lazy imports.
  testTimeout: 120_000,
  // On two cores the default is one process, whose heap grows with each file.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: "1GB",
};
