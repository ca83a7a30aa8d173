const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");
const { availableParallelism } = require("node:os");

const SCRIPT_PATTERN = "\\.[jt]sx?$";
const [, babelOptions] = transform[SCRIPT_PATTERN];
const [expoPackagePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = [
  "@formatjs",
  "@shopify/flash-list",
  "make-plural",
  "supercluster",
  "kdbush",
  "point-in-polygon-hao",
  "robust-predicates",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch,
    setupFilesAfterEnv: ["<rootDir>/test/setup/index.ts"],
    fakeTimers: { doNotFake: ["nextTick", "queueMicrotask"] },
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      // The browser build of axios and the ES modules of Lucide do not run under Jest.
      "^axios$": require.resolve("axios"),
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      // The source that Metro bundles for phones. React warns about the compiled build's old JSX.
      "^react-native-draggable-flatlist$":
        "<rootDir>/node_modules/react-native-draggable-flatlist/src",
    },
    transform: {
      // The platform presets omit Expo's Babel preset, which the default preset supplies.
      [SCRIPT_PATTERN]: [
        "babel-jest",
        { ...babelOptions, caller: { ...babelOptions.caller, platform } },
      ],
    },
    transformIgnorePatterns: [
      `${expoPackagePattern}(?!${ES_MODULE_PACKAGES.join("|")})`,
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // React Native loads components lazily, so on a cold cache a test's first render transforms them.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with every test file that loads the app. Above this limit it is restarted.
  workerIdleMemoryLimit: "700MB",
  projects: [
    createProject("ios", ["**/*.test.ts?(x)"]),
    createProject("android", [
      "**/*.platforms.test.ts?(x)",
      "**/src/device/native/**/*.test.ts?(x)",
    ]),
  ],
};
