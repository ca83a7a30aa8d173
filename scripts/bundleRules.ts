const MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 9 * MEGABYTE;
const ENTRY_MODULE_PATH = "/index.ts";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\/|^\/(app|src)\/.*\.test\.tsx?$/;

export interface Bundle {
  sizeBytes: number;
  /** The source map's `sources`, which start with a slash at the project root. */
  modulePaths: string[];
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / MEGABYTE).toFixed(2)} MB`;
}

export function findBundleProblems({ sizeBytes, modulePaths }: Bundle): string[] {
  const problems = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The bundle contains the development module ${modulePath}`);
  // With another path format, the pattern above would match nothing and always pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    problems.push(`The source map does not list ${ENTRY_MODULE_PATH}`);
  }
  if (sizeBytes >= MAX_BUNDLE_BYTES) {
    problems.push(
      `The bundle is ${formatMegabytes(sizeBytes)}; it must be under ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
  return problems;
}
