import { findBundleProblems } from "../scripts/bundleRules";

const BUNDLE = {
  sizeBytes: 8_999_999,
  modulePaths: ["/index.ts", "/node_modules/library/dev/index.js"],
};

test("a small bundle of production modules has no problems", () => {
  expect(findBundleProblems(BUNDLE)).toEqual([]);
});

test.each(["/dev/demo-data/logins.json", "/test/factories/index.ts", "/src/lib/text.test.ts"])(
  "a bundle that contains %s is refused",
  (modulePath) => {
    expect(findBundleProblems({ ...BUNDLE, modulePaths: ["/index.ts", modulePath] })).toEqual([
      `The bundle contains the development module ${modulePath}`,
    ]);
  },
);

test("a bundle above the size limit is refused", () => {
  expect(findBundleProblems({ ...BUNDLE, sizeBytes: 9_100_000 })).toEqual([
    "The bundle is 9.10 MB; it must be under 9.00 MB",
  ]);
});

test("a source map with an unknown path format is refused", () => {
  expect(findBundleProblems({ ...BUNDLE, modulePaths: ["index.ts"] })).toEqual([
    "The source map does not list /index.ts",
  ]);
});
