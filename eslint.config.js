const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");

/** Each layer may import from the layers after it, never from those before it. */
const LAYERS = [
  ["dev", "test", "scripts"],
  ["app"],
  ["src/screens", "src/background"],
  ["src/features"],
  ["src/components"],
  ["src/api", "src/storage"],
  ["src/device"],
  ["src/locales", "src/theme"],
  ["src/lib"],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const BARREL_IMPORTS = [
  { name: "lucide-react-native", allowTypeImports: true },
  { name: "@expo-google-fonts/inter" },
  { name: "date-fns", allowTypeImports: true },
  { name: "date-fns/locale" },
].map((path) => ({ ...path, message: "Import the single module; Metro bundles a whole barrel." }));

const NATIVE_LIBRARIES = {
  group: [
    "expo-*",
    "!expo-router",
    "!expo-font",
    "!expo-image",
    "!expo-splash-screen",
    "!expo-status-bar",
    "react-native-maps",
    "react-native-keychain",
    "@react-native-async-storage/*",
    "@react-native-community/*",
    "@/device/native/*",
  ],
  message: "Use the Device interface; only src/device/native imports the phone's libraries.",
};

/** Node and browsers have these, so only a phone would reveal their absence. */
const MISSING_HERMES_APIS = [
  { property: "toSorted" },
  { property: "union" },
  { property: "intersection" },
  { property: "difference" },
  { property: "isSubsetOf" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", allowProperties: ["Collator", "NumberFormat"] },
].map((api) => ({ ...api, message: "Hermes, the phone's engine, does not fully support this." }));

module.exports = defineConfig([
  globalIgnores(["**/.expo", "build", "server", "src/api/generated"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // TypeScript checks these, and they are slow because they parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@{,dev,test,contracts}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["app/**/*.tsx", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: layerZones }],
      "no-restricted-imports": ["error", { paths: BARREL_IMPORTS, patterns: [NATIVE_LIBRARIES] }],
      "no-restricted-properties": ["error", ...MISSING_HERMES_APIS],
    },
  },
  {
    files: ["src/device/native/**/*.{ts,tsx}"],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
]);
