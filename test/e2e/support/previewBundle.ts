import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { OFFLINE_EXPO_ENVIRONMENT } from "../../../scripts/expoEnvironment";
import { BUILD_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from "../../../scripts/paths";

export const BUNDLE_DIRECTORY = path.join(BUILD_DIRECTORY, "preview");

const SOURCE_TIME_PATH = path.join(BUNDLE_DIRECTORY, "source-time.txt");
const SOURCE_DIRECTORIES = ["app", "src", "dev/preview", "dev/demo-data"];

function listSourcePaths(relativeDirectory: string): string[] {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  const entries = readdirSync(directory, { recursive: true, encoding: "utf8" });
  return [directory, ...entries.map((entry) => path.join(directory, entry))];
}

/** Directories are included, because deleting a file modifies only its directory. */
function readNewestSourceTime(): string {
  const lockFilePath = path.join(ROOT_DIRECTORY, "package-lock.json");
  const paths = [lockFilePath, ...SOURCE_DIRECTORIES.flatMap(listSourcePaths)];
  const sourcePaths = paths.filter((sourcePath) => !sourcePath.includes(".expo"));
  return String(Math.max(...sourcePaths.map((sourcePath) => statSync(sourcePath).mtimeMs)));
}

/** Exports a development bundle, in which React reports its warnings, unless it is up to date. */
export async function exportPreviewBundle(): Promise<void> {
  const sourceTime = readNewestSourceTime();
  if (existsSync(SOURCE_TIME_PATH) && readFileSync(SOURCE_TIME_PATH, "utf8") === sourceTime) return;

  console.log("Exporting the browser preview. With an empty Metro cache this takes minutes.");
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--platform=web",
      "--dev",
      "--no-minify",
      `--output-dir=${BUNDLE_DIRECTORY}`,
    ],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT } },
  );
  writeFileSync(SOURCE_TIME_PATH, sourceTime);
}
