const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const [expoPackagePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = [
  "@shopify/flash-list",
  "make-plural",
  "supercluster",
  "kdbush",
  "point-in-polygon-hao",
  "robust-predicates",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/app"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: {
    // The browser build of axios and the ES modules of Lucide do not run under Jest.
    "^axios$": require.resolve("axios"),
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  transformIgnorePatterns: [
    `${expoPackagePattern}(?!${ES_MODULE_PACKAGES.join("|")})`,
    ...otherIgnorePatterns,
  ],
};
